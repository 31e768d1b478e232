import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import { selectUser } from '../../state/scope/selectors';
import { SIZES } from '../../theme';

/** Asks for the e-mailed code while the user has an unconfirmed address. */
export default function ConfirmEmailBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useSelector((state) => selectUser(state)?.unconfirmedEmail);
  if (!email) return null;

  return (
    <View style={styles.frame}>
      <Banner
        variant="info"
        icon="email-alert-outline"
        message={t('settings.email.banner')}
        onPress={() => navigation.navigate('ConfirmEmail', { email })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SIZES.gutter, paddingTop: 8 },
});
