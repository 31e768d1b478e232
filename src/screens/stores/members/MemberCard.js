import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import listStoreNames from './listStoreNames';

function describeScope(t, member, stores) {
  if (member.role === 'owner') return t('common.allStores');
  const names = listStoreNames(member, stores);
  if (names.length > 1) return t('members.storeList', { storeCount: names.length, names: names.join(', ') });
  return names[0] ?? t('members.noStores');
}

function describeEmail(t, { email, isEmailUnverified }) {
  if (isEmailUnverified) return t('members.unverifiedEmail', { email });
  return email ?? t('members.signInCode.noEmail');
}

export default function MemberCard({ member, stores, now, isSelf, onPress }) {
  const { t } = useTranslation();
  const isInvite = member.status === 'invited';
  const isExpired = isInvite && member.inviteExpiresAt <= now;
  const inviteColor = isExpired ? 'late' : 'pending';

  return (
    <Card stripe={isInvite ? inviteColor : undefined} onPress={onPress}>
      <Row>
        <Fill>
          <AppText variant="heading">{isSelf ? t('members.self', { name: member.name }) : member.name}</AppText>
          {!isInvite && <AppText variant="caption">{describeEmail(t, member)}</AppText>}
          <AppText
            variant="caption"
            numberOfLines={2}
          >{`${t(`roles.${member.role}`)} · ${describeScope(t, member, stores)}`}</AppText>
        </Fill>
        {onPress && <Icon name="dots-vertical" color="secondaryText" />}
      </Row>
      {isInvite && (
        <Badge
          color={inviteColor}
          icon={isExpired ? 'clock-alert-outline' : 'email-outline'}
          label={t(isExpired ? 'members.invite.expired' : 'members.invite.pending')}
        />
      )}
      {member.needsSignInCode && <Badge color="pending" icon="qrcode" label={t('members.signInCode.needed')} />}
    </Card>
  );
}
