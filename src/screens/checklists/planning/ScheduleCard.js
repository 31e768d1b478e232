import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import UnsentBadge from '../../../components/UnsentBadge';
import useCompanyStores from '../../../hooks/useCompanyStores';
import { selectRecord } from '../../../state/records/selectors';
import createPlanningFormatters from '../../../utils/createPlanningFormatters';
import AttributeList from '../AttributeList';
import useStoreValues from './routines/useStoreValues';

/** A `routine` with its `schedules` in the active store, if any, or without `routine` one standalone schedule. */
export default function ScheduleCard({ routine, schedules }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useCompanyStores();
  const describeValues = useStoreValues();
  const record = routine ?? schedules[0];
  const name = useSelector((state) => selectRecord(state, 'template', record.templateId)?.name);
  const rounds =
    schedules.length > 0
      ? schedules
      : routine.windows.map((window) => ({ ...window, assigneeRole: routine.assigneeRole }));
  const { assigneeText, timesText, isOwnAssignee, isOwnTimes } = describeValues(rounds, routine);
  const isShared = Boolean(routine) && routine.storeIds?.length !== 1;

  function describeStores({ storeIds }) {
    if (storeIds === null) return t('routines.everyStore');
    return isShared
      ? t('routines.storeCount', { count: storeIds.length })
      : stores.find(({ id }) => id === storeIds[0])?.name;
  }

  function openForm() {
    if (!routine) navigation.navigate('ScheduleForm', { schedule: record });
    else if (routine.isEditable) navigation.navigate('RoutineForm', { routine });
    else navigation.navigate('StoreRoutine', { routine, storeId: schedules[0].storeId });
  }

  const badges = [
    !record.active && { icon: 'pause', label: t('schedules.paused') },
    routine && !routine.isEditable && { icon: 'lock-outline', label: t('routines.companyRoutine') },
    isOwnAssignee &&
      (isShared || !routine.isEditable) && { icon: 'account-edit-outline', label: t('routines.ownAssignee') },
    isOwnTimes && { icon: 'clock-edit-outline', label: t('routines.ownTimes') },
  ].filter(Boolean);

  return (
    <Card stripe={record.active ? 'done' : 'missed'} onPress={openForm}>
      <AppText variant="heading">{name ?? t('schedules.deletedTemplate')}</AppText>
      <AttributeList
        isMultiline
        attributes={{
          date: createPlanningFormatters(t).formatRecurrence(record),
          time: timesText,
          person: schedules.length > 0 && assigneeText,
          store: routine && describeStores(routine),
        }}
      />
      {badges.length > 0 && (
        <Row isWrapped gap={6}>
          {badges.map((badge) => (
            <Badge key={badge.icon} {...badge} />
          ))}
        </Row>
      )}
      <UnsentBadge groupId={record.id} />
    </Card>
  );
}
