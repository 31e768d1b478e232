import { canIssueSignInCode } from '@prumo/domain/members';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import useFeedback from '../../../hooks/useFeedback';
import { issueSignInCode, resendInvite, revokeInvite } from '../../../state/members/thunks';
import { selectActiveMembership } from '../../../state/scope/selectors';
import ConnectionNotice from '../ConnectionNotice';

export default function MemberActionsSheet({ member, onClose }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const canIssueCode = canIssueSignInCode(useSelector(selectActiveMembership), member);

  function openScreen(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  async function resendCode() {
    openScreen('InviteCode', { invite: await dispatch(resendInvite(member)) });
  }

  async function showNewSignInCode() {
    openScreen('MemberCode', { member: await dispatch(issueSignInCode(member)) });
  }

  async function confirmRevocation() {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: t('members.invite.revokeTitle'),
      message: t('members.invite.revokeMessage', { email: member.email }),
      confirmLabel: t('members.invite.revokeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(revokeInvite(member));
  }

  return (
    <Sheet title={member.name} onClose={onClose}>
      <ConnectionNotice />
      {canIssueCode && (
        <ListRow
          icon="qrcode"
          title={t('members.signInCode.issue')}
          subtitle={t('members.signInCode.issueHint')}
          onPress={showNewSignInCode}
        />
      )}
      {!canIssueCode && !member.email && <AppText variant="caption">{t('members.signInCode.outOfScope')}</AppText>}
      <ListRow
        icon="account-edit-outline"
        title={t('members.access.change')}
        onPress={() => openScreen('EditMember', { member })}
      />
      {member.status === 'invited' ? (
        <>
          <ListRow
            icon="email-sync-outline"
            title={t('members.invite.resend')}
            subtitle={t('members.invite.resendHint')}
            onPress={resendCode}
          />
          <ListRow
            icon="email-remove-outline"
            color="danger"
            title={t('members.invite.revoke')}
            onPress={confirmRevocation}
          />
        </>
      ) : (
        <ListRow
          icon="account-remove-outline"
          color="danger"
          title={t('members.remove.title')}
          onPress={() => openScreen('RemoveMember', { member })}
        />
      )}
    </Sheet>
  );
}
