import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';

/** Says why the user's `runs` include those of other roles. */
export default function VacantRoleBanner({ runs }) {
  const { t } = useTranslation();
  const roleNames = new Set(runs.filter((run) => run.isRoleVacant).map((run) => t(`roles.${run.assigneeRole}`)));
  if (roleNames.size === 0) return null;

  const message = t('tasks.vacantRoles', { count: roleNames.size, roles: [...roleNames].join(', ') });
  return <Banner variant="info" icon="account-off-outline" message={message} />;
}
