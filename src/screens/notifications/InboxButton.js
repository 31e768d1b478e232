import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';

export default function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="bell-outline"
      color="onHeader"
      label={t('notifications.title')}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
