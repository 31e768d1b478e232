import { getRunStatus } from '@prumo/domain/checklists';
import { addDays, getLocalDate } from '@prumo/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import AppText from '../../../../components/AppText';
import Fill from '../../../../components/Fill';
import Icon from '../../../../components/Icon';
import Touchable from '../../../../components/Touchable';
import useNow from '../../../../hooks/useNow';
import { selectRecordsWhere } from '../../../../state/records/selectors';
import { selectSyncedStores } from '../../../../state/scope/selectors';
import { SIZES } from '../../../../theme';

/** Counts the missed runs of a synced store that are dated yesterday, and opens History on them. */
export default function MissedYesterdayRow({ storeId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const store = useSelector(selectSyncedStores).find(({ id }) => id === storeId);
  const runs = useSelector((state) => selectRecordsWhere(state, 'run', 'storeId', storeId), shallowEqual);
  if (!store) return null;

  const yesterday = addDays(getLocalDate(now, store.timezone), -1);
  const missedCount = runs.filter((run) => run.date === yesterday && getRunStatus(run, now) === 'missed').length;
  if (missedCount === 0) return null;

  const label = t('dashboard.missedYesterday', { count: missedCount });
  const filter = { period: { from: yesterday, to: yesterday }, status: 'missed' };
  return (
    <Touchable aria-label={label} onPress={() => navigation.navigate('History', { store, filter })} style={styles.row}>
      <Icon name="history" color="secondaryText" size={20} />
      <Fill>
        <AppText variant="caption">{label}</AppText>
      </Fill>
      <Icon name="chevron-right" color="secondaryText" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZES.touchTarget,
    marginTop: -SIZES.gap,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: SIZES.gap,
  },
});
