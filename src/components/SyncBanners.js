import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useDeviceSelector } from '../hooks/useDevice';
import { selectIsOnline } from '../state/connection/slice';
import { selectIsClockSkewed } from '../state/device/slice';
import { selectFailedGroupIds, selectUnsentCount } from '../state/queue/selectors';
import { selectFullStorageCompany } from '../state/stores/selectors';
import { SIZES } from '../theme';
import Banner from './Banner';

/** Tells the user about a missing connection, unsent items, a wrong device clock and their company's full storage. */
export default function SyncBanners() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const unsentCount = useSelector(selectUnsentCount);
  const failedCount = useSelector((state) => selectFailedGroupIds(state).size);
  const isClockWrong = useDeviceSelector(selectIsClockSkewed);
  const fullCompany = useSelector(selectFullStorageCompany);
  const waitingCount = unsentCount - failedCount;
  const messageParts = [
    !isOnline && t('sync.offline'),
    waitingCount > 0 && t('sync.unsent', { count: waitingCount }),
    failedCount > 0 && t('sync.failed', { count: failedCount }),
  ].filter(Boolean);

  if (messageParts.length === 0 && !isClockWrong && !fullCompany) return null;
  return (
    <View style={styles.banners}>
      {messageParts.length > 0 && (
        <Banner
          variant={failedCount > 0 ? 'error' : 'warning'}
          icon={isOnline ? 'cloud-upload-outline' : 'cloud-off-outline'}
          message={messageParts.join(' · ')}
          onPress={() => navigation.navigate('UnsentItems')}
        />
      )}
      {isClockWrong && <Banner icon="clock-alert-outline" message={t('sync.clockWrong')} />}
      {fullCompany && <Banner variant="error" message={t('sync.storageFull', { name: fullCompany.name })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: 8, paddingHorizontal: SIZES.gutter, paddingTop: 8 },
});
