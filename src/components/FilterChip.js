import { useState } from 'react';
import Chip from './Chip';
import OptionSheet from './OptionSheet';

/** A chip that chooses one of `options`, or null under the name `anyLabel`. It shows the chosen option's label. */
export default function FilterChip({ label, anyLabel, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <Chip
        opensSheet
        label={selectedOption?.label ?? label}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={[{ value: null, label: anyLabel }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
