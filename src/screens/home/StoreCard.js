import { getLocalDate } from '@prumo/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Fill from '../../components/Fill';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Logo from '../../components/Logo';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import useActiveStore from '../../hooks/useActiveStore';
import { useDeviceSelector } from '../../hooks/useDevice';
import useFormatters from '../../hooks/useFormatters';
import useIsCompactHeight from '../../hooks/useIsCompactHeight';
import useNow from '../../hooks/useNow';
import { selectIsOnline } from '../../state/connection/slice';
import { selectIsDeviceShared } from '../../state/device/slice';
import { selectUnsentCount } from '../../state/queue/selectors';
import { selectUser } from '../../state/scope/selectors';
import { SIZES, useTheme } from '../../theme';
import InboxButton from '../notifications/InboxButton';

const MIN_WIDTH_WITH_LOGO = 360;

function selectSyncIcon(state) {
  if (!selectIsOnline(state)) return 'cloud-off-outline';
  return selectUnsentCount(state) > 0 ? 'cloud-upload-outline' : 'cloud-check-outline';
}

/** The header card of Home. It names the active store and user unless `title` and `subtitle` are given. */
export default function StoreCard({ title, subtitle }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatShortDate } = useFormatters();
  const { width } = useWindowDimensions();
  const isCompact = useIsCompactHeight();
  const navigation = useNavigation();
  const store = useActiveStore();
  const syncIcon = useSelector(selectSyncIcon);
  const isDeviceShared = useDeviceSelector(selectIsDeviceShared);
  const [firstName] = useSelector(selectUser).name.split(' ');
  const today = getLocalDate(useNow(), store.timezone);

  return (
    <Row gap={0} style={[styles.card, { backgroundColor: colors.headerCard, borderColor: colors.headerBorder }]}>
      <Touchable
        aria-label={t('home.switchStore')}
        aria-valuetext={store.name}
        onPress={() => navigation.navigate('StorePicker')}
        style={[styles.storeButton, isCompact && styles.compactStoreButton]}
      >
        {width >= MIN_WIDTH_WITH_LOGO && <Logo />}
        <Fill>
          <Row gap={2}>
            <AppText
              variant="title"
              color="onHeader"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {title ?? store.name}
            </AppText>
            <Icon name="chevron-down" color="onHeader" />
          </Row>
          <AppText variant="caption" color="onHeader" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {subtitle ?? `${firstName} · ${formatShortDate(today)}`}
          </AppText>
        </Fill>
      </Touchable>
      {/* There is room for two buttons, and the sync banner also opens the unsent items. */}
      {isDeviceShared ? (
        <IconButton
          icon="account-switch-outline"
          color="onHeader"
          label={t('auth.accounts.title')}
          onPress={() => navigation.navigate('AccountSwitcher')}
        />
      ) : (
        <IconButton
          icon={syncIcon}
          color="onHeader"
          label={t('sync.title')}
          onPress={() => navigation.navigate('UnsentItems')}
        />
      )}
      <InboxButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SIZES.gutter, marginBottom: 4, borderWidth: 1, borderRadius: 18 },
  storeButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 64, paddingLeft: SIZES.gap },
  compactStoreButton: { minHeight: 52 },
  title: { flexShrink: 1 },
});
