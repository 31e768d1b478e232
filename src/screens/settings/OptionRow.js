import { useState } from 'react';
import ListRow from '../../components/ListRow';
import OptionSheet from '../../components/OptionSheet';

/** A menu row that shows the chosen one of `options` and opens an OptionSheet. */
export default function OptionRow({ icon, title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = options.find((option) => option.value === value);
  return (
    <>
      <ListRow icon={icon} title={title} subtitle={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
