import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import MenuCard from '../../components/MenuCard';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SectionTitle from '../../components/SectionTitle';
import useAdapters from '../../hooks/useAdapters';
import { useDeviceSelector } from '../../hooks/useDevice';
import { selectActiveAccount } from '../../state/device/slice';
import AccountIdentity from '../auth/AccountIdentity';
import useSignOut from '../auth/useSignOut';
import PreferenceRows from './PreferenceRows';
import ProfileRows from './ProfileRows';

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
        <ProfileRows />

        <SectionTitle>{t('settings.sections.preferences')}</SectionTitle>
        <MenuCard>
          <ListRow
            icon="bell-outline"
            title={t('settings.notifications')}
            onPress={() => navigation.navigate('NotificationPreferences')}
          />
          <PreferenceRows />
        </MenuCard>

        <SectionTitle>{t('settings.sections.security')}</SectionTitle>
        <MenuCard>
          {account.email && (
            <ListRow
              icon="key-outline"
              title={t('settings.password.title')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
          )}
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
        </MenuCard>

        <SectionTitle>{t('home.menu.account')}</SectionTitle>
        <MenuCard>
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
        </MenuCard>

        <AppText variant="caption" isCentered>
          {t('settings.version', { version: config.appVersion })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
