import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import useActiveStore from '../../../hooks/useActiveStore';
import useAdapters from '../../../hooks/useAdapters';
import useFormatters from '../../../hooks/useFormatters';

export default function InviteCodeScreen({ navigation, route }) {
  const { invite } = route.params;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { sharing } = useAdapters();
  const { companyName, timezone } = useActiveStore();
  const code = invite.code.match(/.{1,5}/g).join('-');
  const expiry = formatDateTime(invite.expiresAt, timezone);
  const shareCode = () => sharing.shareText(t('members.code.shareText', { companyName, code, expiry }));

  return (
    <Screen
      title={t('stores.join.code')}
      subtitle={companyName}
      secondaryAction={<Button variant="secondary" label={t('common.done')} onPress={navigation.goBack} />}
      mainAction={<Button label={t('common.share')} onPress={shareCode} />}
    >
      <ScrollContent>
        <Card>
          <AppText variant="display" isCentered selectable numberOfLines={1} adjustsFontSizeToFit style={styles.code}>
            {code}
          </AppText>
          <AppText variant="caption" isCentered>
            {t('members.code.validity', { expiry })}
          </AppText>
        </Card>
        <EmptyState
          icon="email-fast-outline"
          title={t('members.code.sent')}
          message={t('members.code.hint', { email: invite.email })}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 1 },
});
