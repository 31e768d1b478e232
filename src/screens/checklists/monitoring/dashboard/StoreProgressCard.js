import { countProblems } from '@prumo/domain/monitoring';
import { getLocalDate, getLocalTime } from '@prumo/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Badge from '../../../../components/Badge';
import Banner from '../../../../components/Banner';
import Card from '../../../../components/Card';
import Fill from '../../../../components/Fill';
import ProgressBar from '../../../../components/ProgressBar';
import Row from '../../../../components/Row';
import Touchable from '../../../../components/Touchable';
import useAdapters from '../../../../hooks/useAdapters';
import useFormatters from '../../../../hooks/useFormatters';
import useNow from '../../../../hooks/useNow';
import { SIZES } from '../../../../theme';
import MissedYesterdayRow from './MissedYesterdayRow';
import PlanningButton from './PlanningButton';

const COUNTED_STATUSES = ['done', 'late', 'pending'];

function getStripeColor(store) {
  if (countProblems(store) > 0) return 'late';
  if (store.runCount === 0) return 'missed';
  return store.pendingCount > 0 ? 'pending' : 'done';
}

function getEmptyTextKey({ isClosed, hasSchedules }) {
  if (isClosed) return 'dashboard.closedToday';
  return hasSchedules === false ? 'dashboard.noSchedules' : 'dashboard.nothingToday';
}

/** The day of one `store` of the dashboard response. */
export default function StoreProgressCard({ store, title, subtitle, onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useAdapters();
  const { formatLongDate } = useFormatters();
  const now = useNow();
  const localTime = getLocalTime(now, store.timezone);
  const hasRuns = store.runCount > 0;
  const countTexts = COUNTED_STATUSES.map((status) =>
    t(`dashboard.counts.${status}`, { count: store[`${status}Count`] }),
  );
  const Summary = onPress ? Touchable : View;

  return (
    <Card stripe={getStripeColor(store)} style={styles.card}>
      <Summary onPress={onPress} style={styles.summary}>
        <Row>
          <Fill>
            <AppText variant="heading">{title}</AppText>
            {subtitle && <AppText variant="caption">{subtitle}</AppText>}
            {localTime !== getLocalTime(now, system.getTimezone()) && (
              <AppText variant="caption">{t('dashboard.localTime', { time: localTime })}</AppText>
            )}
            {store.date !== getLocalDate(now, store.timezone) && (
              <AppText variant="caption">{formatLongDate(store.date)}</AppText>
            )}
          </Fill>
          <AppText variant="heading">
            {hasRuns ? `${store.completionPercent}%` : t(store.isClosed ? 'dashboard.closed' : 'dashboard.noRuns')}
          </AppText>
        </Row>
        {hasRuns && (
          <ProgressBar
            segments={[{ color: 'done', value: store.doneCount }]}
            total={store.runCount}
            label={t('dashboard.completion')}
          />
        )}
        <AppText variant="caption">{hasRuns ? countTexts.join(' · ') : t(getEmptyTextKey(store))}</AppText>
        {store.isClosed && hasRuns && <Badge icon="door-closed" label={t('stores.closedDates.today')} />}
        {store.openAlertCount > 0 && (
          <Badge color="late" icon="alert" label={t('alerts.openCount', { count: store.openAlertCount })} />
        )}
        {store.overdueActionCount > 0 && (
          <Badge
            color="late"
            icon="clock-alert-outline"
            label={t('actions.overdueCount', { count: store.overdueActionCount })}
          />
        )}
      </Summary>
      <MissedYesterdayRow storeId={store.storeId} />
      {store.expiredDocumentCount > 0 && (
        <View style={styles.button}>
          <Banner
            variant="error"
            icon="file-alert-outline"
            message={t('documents.expiredCount', { count: store.expiredDocumentCount })}
            onPress={() => navigation.navigate('Documents', { storeId: store.storeId })}
          />
        </View>
      )}
      {!hasRuns && !store.isClosed && <PlanningButton store={store} style={styles.button} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: { padding: SIZES.gutter, gap: 8 },
  button: { marginHorizontal: SIZES.gutter, marginBottom: SIZES.gutter },
});
