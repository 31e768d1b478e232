import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SectionTitle from '../../components/SectionTitle';
import useAdapters from '../../hooks/useAdapters';
import { useDeviceSelector } from '../../hooks/useDevice';
import { selectActiveAccount } from '../../state/device/slice';
import AccountIdentity from '../auth/AccountIdentity';
import useSignOut from '../auth/useSignOut';
import PreferenceRows from './PreferenceRows';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { config } = useAdapters();
  const account = useDeviceSelector(selectActiveAccount);
  const confirmSignOut = useSignOut();

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <Card>
          <AccountIdentity account={account} />
        </Card>

        <SectionTitle>{t('settings.sections.preferences')}</SectionTitle>
        <Card style={styles.menu}>
          <ListRow
            icon="bell-outline"
            title={t('settings.notifications')}
            onPress={() => navigation.navigate('NotificationPreferences')}
          />
          <PreferenceRows />
        </Card>

        <SectionTitle>{t('settings.sections.security')}</SectionTitle>
        <Card style={styles.menu}>
          <ListRow
            icon="key-outline"
            title={t('settings.password.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            icon="dialpad"
            title={t(account.pinStatus === 'set' ? 'settings.pin.change' : 'auth.pin.create')}
            onPress={() => navigation.navigate('ChangePin')}
          />
          <ListRow
            icon="shield-lock-outline"
            title={t('settings.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Card>

        <SectionTitle>{t('home.menu.account')}</SectionTitle>
        <Card style={styles.menu}>
          <ListRow
            icon="account-switch-outline"
            title={t('auth.accounts.title')}
            onPress={() => navigation.navigate('AccountSwitcher')}
          />
          <ListRow icon="logout" trailingIcon={null} title={t('auth.signOut.action')} onPress={confirmSignOut} />
          <ListRow
            icon="trash-can-outline"
            color="danger"
            title={t('settings.deleteAccount.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>

        <AppText variant="caption" isCentered>
          {t('settings.version', { version: config.appVersion })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  menu: { gap: 0, paddingVertical: 6 },
});
