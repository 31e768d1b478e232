import Chip from '../Chip';
import Row from '../Row';
import FieldFrame from './FieldFrame';

/** Chooses among a few short `options`, each `{value, label}`. With `isMultiple`, `value` is an array. */
export default function ChipsField({ label, hint, error, options, value, isMultiple = false, onChange }) {
  const isSelected = (option) => (isMultiple ? value.includes(option.value) : value === option.value);

  function selectOption(option) {
    if (!isMultiple) return onChange(option.value);
    return onChange(isSelected(option) ? value.filter((item) => item !== option.value) : [...value, option.value]);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row isWrapped style={{ rowGap: 0 }}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={isSelected(option)}
            onPress={() => selectOption(option)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
