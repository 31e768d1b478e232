import { formatOneTimeCode } from '@prumo/domain/accounts';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import useActiveStore from '../../../hooks/useActiveStore';
import useAdapters from '../../../hooks/useAdapters';
import useFormatters from '../../../hooks/useFormatters';
import CodeCard from './CodeCard';

export default function InviteCodeScreen({ navigation, route }) {
  const { code, expiresAt, email, emailStatus } = route.params.invite;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { sharing } = useAdapters();
  const { companyName, timezone } = useActiveStore();
  const expiry = formatDateTime(expiresAt, timezone);
  const isEmailed = emailStatus === 'queued';
  const shareCode = () =>
    sharing.shareText(t('members.code.shareText', { companyName, code: formatOneTimeCode(code), expiry }));

  return (
    <Screen
      title={t('stores.join.code')}
      subtitle={companyName}
      secondaryAction={<Button variant="secondary" label={t('common.done')} onPress={navigation.goBack} />}
      mainAction={<Button label={t('common.share')} onPress={shareCode} />}
    >
      <ScrollContent>
        <CodeCard code={code} expiry={expiry} />
        <EmptyState
          icon={isEmailed ? 'email-fast-outline' : 'email-off-outline'}
          title={t(isEmailed ? 'members.code.sent' : 'members.code.notSent')}
          message={t(`members.code.hints.${emailStatus}`, { email })}
        />
      </ScrollContent>
    </Screen>
  );
}
