import { getAssigneeKey, isSameWindow, listStoreSchedules } from '@prumo/domain/checklists';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../../components/AppText';
import Banner from '../../../../components/Banner';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import SwitchField from '../../../../components/fields/SwitchField';
import FormScreen from '../../../../components/FormScreen';
import { saveStoreValues } from '../../../../state/checklists/planningThunks';
import { selectSchedules } from '../../../../state/checklists/selectors';
import { selectRecord } from '../../../../state/records/selectors';
import { selectStore } from '../../../../state/scope/selectors';
import createPlanningFormatters from '../../../../utils/createPlanningFormatters';
import AttributeList from '../../AttributeList';
import SchedulePreview from '../SchedulePreview';
import useSchedulePreview from '../useSchedulePreview';
import WindowField from '../WindowField';
import StoreAssigneeField from './StoreAssigneeField';

/** Edits what the store `storeId` sets for itself in `routine`: who does each round and, where allowed, when. */
export default function StoreRoutineScreen({ route, navigation }) {
  const { routine, storeId } = route.params;
  const { t } = useTranslation();
  const { formatRecurrence, formatWindow, formatWindows } = createPlanningFormatters(t);
  const dispatch = useDispatch();
  const store = useSelector((state) => selectStore(state, storeId));
  const name = useSelector((state) => selectRecord(state, 'template', routine.templateId)?.name);
  const storeSchedules = useSelector((state) => selectSchedules(state, storeId));
  const [previousSchedules] = useState(() => listStoreSchedules(routine, storeId, storeSchedules));
  const [isAssignedPerRound, setIsAssignedPerRound] = useState(new Set(previousSchedules.map(getAssigneeKey)).size > 1);
  const form = useForm({ defaultValues: { schedules: previousSchedules } });
  const { value: schedules, onChange } = useController({ control: form.control, name: 'schedules' }).field;

  const isSame = (left, right) => isSameWindow(left, right) && getAssigneeKey(left) === getAssigneeKey(right);
  const changedSchedules = schedules.filter((schedule, index) => !isSame(schedule, previousSchedules[index]));
  const preview = useSchedulePreview(() => changedSchedules);
  const changeSchedule = (changed) => onChange(schedules.map((other) => (other.id === changed.id ? changed : other)));

  function resetSchedule(schedule) {
    const { startTime, dueTime } = routine.windows.find(({ id }) => id === schedule.windowId);
    return { ...schedule, startTime, dueTime, assigneeId: null, assigneeRole: routine.assigneeRole };
  }

  function assignAllRounds({ assigneeId, assigneeRole }) {
    onChange(schedules.map((schedule) => ({ ...schedule, assigneeId, assigneeRole })));
  }

  function changeAssignmentMode(isPerRound) {
    setIsAssignedPerRound(isPerRound);
    if (!isPerRound) assignAllRounds(schedules[0]);
  }

  async function saveSchedules() {
    if (!preview.confirmValidity()) return;
    await dispatch(saveStoreValues(previousSchedules, changedSchedules, name));
    navigation.goBack();
  }

  function renderRound(schedule) {
    const routineWindow = resetSchedule(schedule);
    const hint = isSameWindow(schedule, routineWindow)
      ? null
      : t('routines.ownValue', { value: formatWindow(routineWindow) });
    return (
      <Card key={schedule.id}>
        <AppText variant="heading">{formatWindow(schedule)}</AppText>
        {routine.allowStoreTimes && <WindowField value={schedule} hint={hint} onChange={changeSchedule} />}
        {isAssignedPerRound && <StoreAssigneeField routine={routine} schedule={schedule} onChange={changeSchedule} />}
      </Card>
    );
  }

  return (
    <FormScreen
      title={name ?? t('schedules.deletedTemplate')}
      subtitle={store?.name}
      form={form}
      onSubmit={saveSchedules}
    >
      <AttributeList
        isMultiline
        attributes={{ date: formatRecurrence(routine), time: formatWindows(routine.windows) }}
      />
      {!routine.isEditable && (
        <Banner
          variant="info"
          icon="lock-outline"
          message={t(routine.allowStoreTimes ? 'routines.lockedExceptTimes' : 'routines.locked')}
        />
      )}
      {!isAssignedPerRound && schedules.length > 0 && (
        <StoreAssigneeField routine={routine} schedule={schedules[0]} onChange={assignAllRounds} />
      )}
      {schedules.length > 1 && (
        <SwitchField label={t('routines.assignPerRound')} value={isAssignedPerRound} onChange={changeAssignmentMode} />
      )}
      <SchedulePreview preview={preview} />
      {(isAssignedPerRound || routine.allowStoreTimes) && schedules.map(renderRound)}
      {schedules.some((schedule) => !isSame(schedule, resetSchedule(schedule))) && (
        <Button
          variant="text"
          isCompact
          icon="restore"
          label={t('routines.reset')}
          onPress={() => onChange(schedules.map(resetSchedule))}
        />
      )}
    </FormScreen>
  );
}
