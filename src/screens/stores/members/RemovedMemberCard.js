import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useFeedback from '../../../hooks/useFeedback';
import { restoreMember } from '../../../state/members/thunks';
import RowCard from '../RowCard';
import listStoreNames from './listStoreNames';

/** Offers to restore a removed member who has no e-mail address. */
export default function RemovedMemberCard({ member, stores }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();

  async function confirmRestore() {
    const isConfirmed = await requestConfirmation({
      title: t('members.restore.title', { name: member.name }),
      message: t('members.restore.message'),
      confirmLabel: t('members.restore.confirm'),
    });
    if (isConfirmed) navigation.navigate('MemberCode', { member: await dispatch(restoreMember(member)) });
  }

  return (
    <RowCard
      icon="account-reactivate-outline"
      title={member.name}
      subtitle={listStoreNames(member, stores).join(', ')}
      onPress={confirmRestore}
    />
  );
}
