import { addMinutesToTime, MAX_WINDOW_COUNT } from '@prumo/domain/checklists';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/Button';
import FieldFrame from '../../../../components/fields/FieldFrame';
import IconButton from '../../../../components/IconButton';
import WindowField from '../WindowField';

const NEW_WINDOW_OFFSET_MINUTES = 240;

export default function WindowListField({ value: windows, error, onChange }) {
  const { t } = useTranslation();

  function addWindow() {
    const { startTime, dueTime } = windows[windows.length - 1];
    const shiftTime = (time) => addMinutesToTime(time, NEW_WINDOW_OFFSET_MINUTES);
    onChange([...windows, { startTime: shiftTime(startTime), dueTime: shiftTime(dueTime) }]);
  }

  return (
    <FieldFrame error={error}>
      {windows.map((window, index) => (
        <WindowField
          key={index}
          value={window}
          onChange={(changedWindow) => onChange(windows.map((other) => (other === window ? changedWindow : other)))}
        >
          {windows.length > 1 && (
            <IconButton
              icon="close"
              label={t('routines.removeWindow', { time: window.startTime })}
              onPress={() => onChange(windows.filter((other) => other !== window))}
            />
          )}
        </WindowField>
      ))}
      {windows.length < MAX_WINDOW_COUNT && (
        <Button variant="text" isCompact icon="plus" label={t('routines.addWindow')} onPress={addWindow} />
      )}
    </FieldFrame>
  );
}
