import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import formatStoreNames from '../formatStoreNames';

export default function MemberCard({ member, stores, now, isSelf, onPress }) {
  const { t } = useTranslation();
  const isInvite = member.status === 'invited';
  const isExpired = isInvite && member.inviteExpiresAt <= now;
  const inviteColor = isExpired ? 'late' : 'pending';
  const storeNames = stores.filter((store) => member.storeIds.includes(store.id)).map((store) => store.name);
  const scopeText = member.role === 'owner' ? t('common.allStores') : formatStoreNames(t, storeNames);

  return (
    <Card stripe={isInvite ? inviteColor : undefined} onPress={onPress}>
      <Row>
        <Fill>
          <AppText variant="heading">{isSelf ? t('members.self', { name: member.name }) : member.name}</AppText>
          {!isInvite && <AppText variant="caption">{member.email}</AppText>}
          <AppText variant="caption">{`${t(`roles.${member.role}`)} · ${scopeText || t('members.noStores')}`}</AppText>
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
    </Card>
  );
}
