import ChipRow from '../../../components/ChipRow';
import TextField from '../../../components/fields/TextField';

/** A text field with a chip for each of `suggestions`. */
export default function SuggestionField({ suggestions, ...textFieldProps }) {
  const { value, onChange } = textFieldProps;
  const options = suggestions.map((text) => ({ value: text, label: text }));
  return (
    <>
      <TextField {...textFieldProps} />
      {options.length > 0 && <ChipRow options={options} value={value} onChange={onChange} />}
    </>
  );
}
