import { useTranslation } from 'react-i18next';
import Screen from '../../../components/Screen';
import useActiveStore from '../../../hooks/useActiveStore';

/** The screen around one `task` of `run`. */
export default function TaskScreen({ run, task, onShowOverview, ...screenProps }) {
  const { t } = useTranslation();
  const store = useActiveStore();
  const position = t('run.taskPosition', { position: run.tasks.indexOf(task) + 1, taskCount: run.tasks.length });
  return (
    <Screen
      title={run.name}
      subtitle={`${position} · ${store.name}`}
      headerLineCount={1}
      headerActions={[{ icon: 'format-list-checks', label: t('run.allTasks'), onPress: onShowOverview }]}
      {...screenProps}
    />
  );
}
