import { createInviteSchema } from '@prumo/domain/members';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import EmailField from '../../../components/fields/EmailField';
import FormField from '../../../components/fields/FormField';
import FormScreen from '../../../components/FormScreen';
import useActiveStore from '../../../hooks/useActiveStore';
import useNewId from '../../../hooks/useNewId';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { selectMembers } from '../../../state/members/selectors';
import { createInvite } from '../../../state/members/thunks';
import ConnectionNotice from '../ConnectionNotice';
import AccessFields from './AccessFields';

export default function InviteMemberScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useActiveStore();
  const members = useSelector((state) => selectMembers(state, store.companyId));
  const form = useSchemaForm(createInviteSchema, {
    id: useNewId(),
    companyId: store.companyId,
    email: '',
    role: 'staff',
    storeIds: [route.params?.storeId ?? store.id],
  });

  async function sendInvite(fields) {
    const duplicate = members
      .filter(({ status, isEmailUnverified }) => status !== 'removed' && !isEmailUnverified)
      .find(({ id, email }) => email === fields.email && id !== fields.id);
    if (duplicate) form.setError('email', { message: t(`members.invite.duplicate.${duplicate.status}`) });
    else navigation.replace('InviteCode', { invite: await dispatch(createInvite(fields)) });
  }

  return (
    <FormScreen
      title={t('members.invite.title')}
      subtitle={store.companyName}
      form={form}
      submitLabel={t('members.invite.send')}
      onSubmit={sendInvite}
    >
      <ConnectionNotice />
      <FormField form={form} name="email" component={EmailField} autoComplete="off" />
      <AccessFields form={form} />
    </FormScreen>
  );
}
