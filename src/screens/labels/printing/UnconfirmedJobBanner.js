import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { selectUnconfirmedJob } from '../../../state/labels/slice';
import { SIZES } from '../../../theme';

// The largest job takes over 3 minutes to print.
const VISIBLE_DURATION_MS = 5 * 60_000;

/** Offers to repeat the last job of `store` if its printer reported no status. `printJob` is from `usePrintJob`. */
export default function UnconfirmedJobBanner({ store, now, printJob }) {
  const { t } = useTranslation();
  const job = useSelector(selectUnconfirmedJob);
  const [repeatJob] = useAsyncAction(() => printJob.repeatJob(job.labels));
  if (job?.storeId !== store.id || new Date(now) - new Date(job.sentAt) > VISIBLE_DURATION_MS) return null;

  return (
    <View style={styles.frame}>
      <Banner variant="info" icon="printer-outline" message={t('labels.unconfirmed')} onPress={repeatJob} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SIZES.gutter, paddingVertical: 6 },
});
