import { dateSchema, timeOfDaySchema } from '@prumo/domain/validation';
import { useState } from 'react';
import Button from '../../src/components/Button';
import TextField from '../../src/components/fields/TextField';
import Sheet from '../../src/components/Sheet';

/** Takes the value as text, in a field labelled with its format. Like a system picker, it confirms valid values only. */
export default function FakeDateTimePicker({ mode, value, confirmLabel, onConfirm, onCancel }) {
  const [text, setText] = useState(value);
  const [format, schema] = mode === 'date' ? ['YYYY-MM-DD', dateSchema] : ['HH:mm', timeOfDaySchema];
  return (
    <Sheet title="System picker" onClose={onCancel}>
      <TextField label={format} value={text} onChange={setText} />
      <Button label={confirmLabel} disabled={!schema.safeParse(text).success} onPress={() => onConfirm(text)} />
    </Sheet>
  );
}
