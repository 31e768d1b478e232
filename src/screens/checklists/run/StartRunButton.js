import { attachTemplate, buildUnscheduledRun } from '@prumo/domain/checklists';
import { sortByName } from '@prumo/domain/input';
import { getLocalDate } from '@prumo/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import OptionSheet from '../../../components/OptionSheet';
import useActiveStore from '../../../hooks/useActiveStore';
import useAdapters from '../../../hooks/useAdapters';
import { selectUser } from '../../../state/scope/selectors';
import buildRecordOptions from '../../../utils/buildRecordOptions';

/** Opens an unscheduled run of one of `templates`. The run is stored with its first answer. */
export default function StartRunButton({ templates, now }) {
  const { t } = useTranslation();
  const { crypto } = useAdapters();
  const navigation = useNavigation();
  const store = useActiveStore();
  const user = useSelector(selectUser);
  const [isChoosing, setIsChoosing] = useState(false);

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
    );
    navigation.navigate('ChecklistRun', { runId: newRun.id, newRun });
  }

  return (
    <>
      <Button variant="secondary" icon="plus" label={t('tasks.startUnscheduled')} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <OptionSheet
          title={t('tasks.startUnscheduled')}
          options={buildRecordOptions(sortByName(templates))}
          onChange={openRun}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
