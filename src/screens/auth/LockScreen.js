import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ScreenFrame from '../../components/ScreenFrame';
import ScrollContent from '../../components/ScrollContent';
import { useDeviceSelector } from '../../hooks/useDevice';
import AccountList from './AccountList';
import BrandHeader from './BrandHeader';
import SignedOutBanners from './SignedOutBanners';

/** The first screen while the device has accounts and none is open. */
export default function LockScreen({ navigation }) {
  const { t } = useTranslation();
  const isAddingAccount = useDeviceSelector((state) => state.isAddingAccount);

  useEffect(() => {
    if (isAddingAccount) navigation.navigate('SignIn');
  }, [isAddingAccount, navigation]);

  return (
    <ScreenFrame
      header={<BrandHeader />}
      mainAction={
        <Button
          variant="secondary"
          icon="account-plus-outline"
          label={t('auth.accounts.add')}
          onPress={() => navigation.navigate('SignIn')}
        />
      }
    >
      <ScrollContent>
        <AppText role="heading" variant="title">
          {t('auth.accounts.choose')}
        </AppText>
        <SignedOutBanners />
        <AccountList />
        <Button
          variant="text"
          isCompact
          icon="qrcode-scan"
          label={t('auth.code.open')}
          onPress={() => navigation.navigate('SignInCode')}
        />
      </ScrollContent>
    </ScreenFrame>
  );
}
