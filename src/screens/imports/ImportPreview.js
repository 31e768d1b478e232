import { hasImportChanges } from '@prumo/domain/imports';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import useFormatters from '../../hooks/useFormatters';
import { buildSection } from '../../utils/listSections';
import ConfirmEmailBanner from '../settings/ConfirmEmailBanner';
import formatImportCounts from './formatImportCounts';
import listPreviewSections from './listPreviewSections';

const LOADED_LIST = { hasData: true };

const removesStore = ({ field, from, to }) => field === 'storeNames' && to && from?.some((name) => !to.includes(name));

/** Lists the errors of `report` or, when it has none, what applying it changes. `error` is that of a failed request. */
export default function ImportPreview({ kind, report, error }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { errorCount, ignoredColumnNames, items } = report;
  const countLines = formatImportCounts(t, kind, report);
  const sections = listPreviewSections({ t, formatters }, report);
  const unlistedCount = sections.reduce((count, section) => count + section.totalCount - section.rows.length, 0);

  const header = (
    <>
      {error && <Banner variant="error" message={`${formatters.formatError(error)} ${t('imports.retryHint')}`} />}
      {errorCount > 0 && <Banner variant="error" message={t('imports.errorCount', { count: errorCount })} />}
      {countLines.length > 0 && (
        <Card>
          <AppText variant="heading">{t('imports.previewTitle')}</AppText>
          <AppText>{countLines.join('\n')}</AppText>
        </Card>
      )}
      {ignoredColumnNames.length > 0 && (
        <Banner message={t('imports.ignoredColumns', { names: ignoredColumnNames.join(', ') })} />
      )}
      {items.some(({ changes }) => changes.some(removesStore)) && <Banner message={t('imports.storesRemoved')} />}
      {items.some(({ email, status }) => email && status === 'created') && <ConfirmEmailBanner />}
    </>
  );

  return (
    <CardList
      list={LOADED_LIST}
      items={sections.flatMap(({ title, rows }) => buildSection(title, rows))}
      isSingleColumn
      header={header}
      footer={
        unlistedCount > 0 && <AppText variant="caption">{t('imports.unlisted', { total: unlistedCount })}</AppText>
      }
      renderItem={({ title, lines, stripe }) => (
        <Card stripe={stripe}>
          <AppText variant="heading">{title}</AppText>
          {lines.length > 0 && <AppText variant="caption">{lines.join('\n')}</AppText>}
        </Card>
      )}
      emptyState={
        !hasImportChanges(report) && (
          <EmptyState icon="check-all" title={t('imports.noChanges')} message={t('imports.noChangesMessage')} />
        )
      }
    />
  );
}
