import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListRow from '../../components/ListRow';
import MenuCard from '../../components/MenuCard';
import { selectUser } from '../../state/scope/selectors';

/** Leads to the user's name and address. Renders nothing before the first sync. */
export default function ProfileRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  if (!user) return null;

  return (
    <MenuCard>
      {user.unconfirmedEmail && (
        <ListRow
          icon="email-alert-outline"
          title={t('settings.email.confirm')}
          onPress={() => navigation.navigate('ConfirmEmail', { email: user.unconfirmedEmail })}
        />
      )}
      <ListRow
        icon="account-edit-outline"
        title={t('settings.name.title')}
        onPress={() => navigation.navigate('ChangeName')}
      />
      <ListRow
        icon="email-edit-outline"
        title={t(user.email ? 'settings.email.change' : 'settings.email.add')}
        onPress={() => navigation.navigate('ChangeEmail')}
      />
    </MenuCard>
  );
}
