import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import useFeedback from '../../../hooks/useFeedback';
import { removeMember } from '../../../state/members/thunks';
import { selectActiveMembership } from '../../../state/scope/selectors';
import ConnectionNotice from '../ConnectionNotice';
import UnsentWorkBanner from '../devices/UnsentWorkBanner';
import ReplacementField from './ReplacementField';

export default function RemoveMemberScreen({ navigation, route }) {
  const { member } = route.params;
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const dispatch = useDispatch();
  const actor = useSelector(selectActiveMembership);
  const [reassignToUserId, setReassignToUserId] = useState(null);
  const messageKey = `members.remove.messages.${actor.id === member.id ? 'self' : actor.role}`;

  async function confirmRemoval() {
    await dispatch(removeMember(member, reassignToUserId));
    showToast(t('members.remove.done', { name: member.name }));
    // Removing oneself has already closed this screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={t('members.remove.title')}
      subtitle={member.name}
      mainAction={<Button variant="danger" label={t('members.remove.confirm')} onPress={confirmRemoval} />}
    >
      <ScrollContent>
        <ConnectionNotice />
        <AppText>{t(messageKey, { name: member.name, companyName: actor.companyName })}</AppText>
        <Banner icon="cloud-upload-outline" message={t('members.remove.unsentWarning')} />
        <UnsentWorkBanner memberId={member.id} />
        <ReplacementField member={member} value={reassignToUserId} onChange={setReassignToUserId} />
      </ScrollContent>
    </Screen>
  );
}
