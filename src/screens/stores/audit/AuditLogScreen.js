import { AUDIT_SUBJECT_TYPES } from '@prumo/domain/stores';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CardList from '../../../components/CardList';
import ChipRow from '../../../components/ChipRow';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import useActiveStore from '../../../hooks/useActiveStore';
import useList from '../../../hooks/useList';
import { getAuditEventsSource } from '../../../state/stores/sources';
import describeTimezone from '../../../utils/describeTimezone';
import AuditEventCard from './AuditEventCard';

export default function AuditLogScreen() {
  const { t } = useTranslation();
  const { companyId, companyName, timezone } = useActiveStore();
  const [subjectType, setSubjectType] = useState('');
  const list = useList(getAuditEventsSource(companyId, subjectType));
  const filterOptions = ['', ...AUDIT_SUBJECT_TYPES].map((value) => ({
    value,
    label: t(`audit.filters.${value || 'all'}`),
  }));

  return (
    <Screen title={t('audit.title')} subtitle={`${companyName} · ${describeTimezone(t, timezone).label}`}>
      <CardList
        list={list}
        isSingleColumn
        renderItem={(event) => <AuditEventCard event={event} timezone={timezone} />}
        header={<ChipRow options={filterOptions} value={subjectType} onChange={setSubjectType} />}
        emptyState={
          <EmptyState icon="text-box-search-outline" title={t('audit.emptyTitle')} message={t('audit.emptyMessage')} />
        }
      />
    </Screen>
  );
}
