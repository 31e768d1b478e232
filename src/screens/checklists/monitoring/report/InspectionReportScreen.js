import { sortByName } from '@prumo/domain/input';
import { countPeriodDays, getRecentPeriod, REPORT_FORMATS, reportOptionsSchema } from '@prumo/domain/monitoring';
import { getLocalDate } from '@prumo/domain/time';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/Button';
import ChipsField from '../../../../components/fields/ChipsField';
import FormField from '../../../../components/fields/FormField';
import SelectField from '../../../../components/fields/SelectField';
import Screen from '../../../../components/Screen';
import ScrollContent from '../../../../components/ScrollContent';
import SyncBanners from '../../../../components/SyncBanners';
import useActiveStore from '../../../../hooks/useActiveStore';
import useList from '../../../../hooks/useList';
import useNow from '../../../../hooks/useNow';
import useSchemaForm from '../../../../hooks/useSchemaForm';
import { sharePeriodReport } from '../../../../state/monitoring/reportThunks';
import { getRunTemplatesSource } from '../../../../state/monitoring/sources';
import { buildStoreOptions } from '../../../../utils/storeFilters';
import DayCountChips from '../DayCountChips';
import PeriodFields from '../PeriodFields';
import useMonitoredStores from '../useMonitoredStores';
import ReportContentFields from './ReportContentFields';
import ReportProgress from './ReportProgress';
import useReportSharing from './useReportSharing';

const DAY_COUNTS = [7, 30, 90, 180];
const DEFAULT_DAY_COUNT = 30;

/** The route parameters `store`, which can be a deleted store, and `period` preset the form. */
export default function InspectionReportScreen({ route }) {
  const { t } = useTranslation();
  const now = useNow();
  const activeStore = useActiveStore();
  const initialStore = route.params?.store ?? activeStore;
  const stores = useMonitoredStores(initialStore);
  const [shareReport, progress] = useReportSharing(sharePeriodReport);
  const form = useSchemaForm(reportOptionsSchema, {
    ...(route.params?.period ?? getRecentPeriod(getLocalDate(now, initialStore.timezone), DEFAULT_DAY_COUNT)),
    storeId: initialStore.id,
    format: 'pdf',
    templateIds: [],
    includesAnswers: false,
    includesPhotos: false,
  });
  const { storeId, format, from, to } = useWatch({ control: form.control });
  const store = stores.find(({ id }) => id === storeId) ?? initialStore;
  const today = getLocalDate(now, store.timezone);
  const templates = sortByName(useList(getRunTemplatesSource(store.id)).records);

  const selectDayCount = (dayCount) => form.reset({ ...form.getValues(), ...getRecentPeriod(today, dayCount) });
  const submitForm = form.handleSubmit(({ templateIds, ...options }) =>
    shareReport({ ...options, store, templates: templates.filter(({ id }) => templateIds.includes(id)) }),
  );

  return (
    <Screen
      title={t('inspection.title')}
      subtitle={store.name}
      mainAction={<Button icon="share-variant-outline" label={t('inspection.share')} onPress={submitForm} />}
    >
      <SyncBanners />
      <ScrollContent>
        {stores.length > 1 && (
          <FormField
            form={form}
            name="storeId"
            component={SelectField}
            label={t('common.store')}
            options={buildStoreOptions(stores)}
          />
        )}
        <DayCountChips
          dayCounts={DAY_COUNTS}
          value={to === today ? countPeriodDays({ from, to }) : null}
          onChange={selectDayCount}
        />
        <PeriodFields form={form} />
        <FormField
          form={form}
          name="format"
          component={ChipsField}
          label={t('inspection.format')}
          hint={t(`inspection.formatHints.${format}`)}
          options={REPORT_FORMATS.map((value) => ({ value, label: t(`inspection.formats.${value}`) }))}
        />
        <ReportContentFields form={form} templates={templates} format={format} />
      </ScrollContent>
      <ReportProgress progress={progress} />
    </Screen>
  );
}
