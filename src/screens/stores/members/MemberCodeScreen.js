import { buildSignInQrText, formatOneTimeCode } from '@prumo/domain/accounts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import QrCode from '../../../components/QrCode';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import useActiveStore from '../../../hooks/useActiveStore';
import useAdapters from '../../../hooks/useAdapters';
import useFormatters from '../../../hooks/useFormatters';
import { SIZES, useTheme } from '../../../theme';
import CodeCard from './CodeCard';

/** Shows the sign-in code that was just issued for the route parameter `member`. */
export default function MemberCodeScreen({ navigation, route }) {
  const { name, code, expiresAt } = route.params.member;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime } = useFormatters();
  const { sharing } = useAdapters();
  const expiry = formatDateTime(expiresAt, useActiveStore().timezone);
  const shareCode = () =>
    sharing.shareText(t('members.signInCode.shareText', { name, code: formatOneTimeCode(code), expiry }));

  return (
    <Screen
      title={t('auth.code.title')}
      subtitle={name}
      secondaryAction={<Button variant="secondary" label={t('common.done')} onPress={navigation.goBack} />}
      mainAction={<Button label={t('common.share')} onPress={shareCode} />}
    >
      <ScrollContent>
        <CodeCard code={code} expiry={expiry}>
          <View aria-hidden style={[styles.quietZone, { backgroundColor: colors.paper }]}>
            <QrCode data={buildSignInQrText(code)} size={140} />
          </View>
        </CodeCard>
        <Banner variant="info" message={t('members.signInCode.instructions')} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  quietZone: { alignSelf: 'center', padding: 22, borderRadius: SIZES.controlRadius },
});
