import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import ScrollContent from '../../components/ScrollContent';
import formatImportCounts from './formatImportCounts';

export default function ImportResult({ kind, report }) {
  const { t } = useTranslation();
  const { codeMemberCount, unsentInviteCount } = report;
  return (
    <ScrollContent>
      <EmptyState
        icon="check-circle-outline"
        title={t('imports.done')}
        message={formatImportCounts(t, kind, report).join('\n')}
      />
      {codeMemberCount > 0 && <Banner variant="info" message={t('imports.codesNeeded', { count: codeMemberCount })} />}
      {unsentInviteCount > 0 && <Banner message={t('imports.unsentInvites', { count: unsentInviteCount })} />}
    </ScrollContent>
  );
}
