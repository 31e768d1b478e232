import { attachTemplate, buildUnscheduledRun } from '@prumo/domain/checklists';
import { sortByName } from '@prumo/domain/input';
import { getLocalDate } from '@prumo/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import OptionSheet from '../../../components/OptionSheet';
import useActiveStore from '../../../hooks/useActiveStore';
import useAdapters from '../../../hooks/useAdapters';
import { selectEquipmentList } from '../../../state/checklists/equipmentSelectors';
import { selectUser } from '../../../state/scope/selectors';
import buildRecordOptions from '../../../utils/buildRecordOptions';

/** Opens an unscheduled run of one of `templates`. The run is stored with its first answer. */
export default function StartRunSheet({ templates, now, onClose }) {
  const { t } = useTranslation();
  const { crypto } = useAdapters();
  const navigation = useNavigation();
  const store = useActiveStore();
  const user = useSelector(selectUser);
  const equipmentList = useSelector((state) => selectEquipmentList(state, store.id));

  function openRun(templateId) {
    const fields = {
      id: crypto.createUuid(),
      templateId,
      assigneeId: user.id,
      date: getLocalDate(now, store.timezone),
    };
    const newRun = attachTemplate(
      buildUnscheduledRun(fields, store),
      templates.find(({ id }) => id === templateId),
      equipmentList,
    );
    navigation.navigate('ChecklistRun', { runId: newRun.id, newRun });
  }

  return (
    <OptionSheet
      title={t('tasks.chooseUnscheduled')}
      options={buildRecordOptions(sortByName(templates))}
      onChange={openRun}
      onClose={onClose}
    />
  );
}
