import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import { useTheme } from '../../theme';
import useInboxGroups from './useInboxGroups';

const MAX_SHOWN_COUNT = 99;

export default function InboxButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const unreadCount = useInboxGroups()?.filter((group) => !group.isRead).length ?? 0;

  return (
    <View>
      <IconButton
        icon="bell-outline"
        color="onHeader"
        label={unreadCount > 0 ? t('notifications.bell', { count: unreadCount }) : t('notifications.title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.pending }]}>
          <AppText variant="label" color="onStatus" maxFontSizeMultiplier={1.2} isCentered style={styles.count}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    right: 3,
    minWidth: 18,
    paddingHorizontal: 4,
    borderRadius: 11,
    pointerEvents: 'none',
  },
  count: { fontSize: 12, lineHeight: 18 },
});
