import { CHECKLIST_ROLES } from '@prumo/domain/access';
import { memberAccessSchema, subtractStoreIds } from '@prumo/domain/members';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import FormField from '../../../components/fields/FormField';
import FormScreen from '../../../components/FormScreen';
import useFeedback from '../../../hooks/useFeedback';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { updateMember } from '../../../state/members/thunks';
import { selectUser } from '../../../state/scope/selectors';
import ConnectionNotice from '../ConnectionNotice';
import UnsentWorkBanner from '../devices/UnsentWorkBanner';
import AccessFields from './AccessFields';
import ReplacementField from './ReplacementField';
import StoresField from './StoresField';

export default function EditMemberScreen({ navigation, route }) {
  const { member } = route.params;
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const dispatch = useDispatch();
  const isSelf = useSelector(selectUser).id === member.userId;
  const form = useSchemaForm(memberAccessSchema, { role: member.role, storeIds: member.storeIds });
  const [role, storeIds] = useWatch({ control: form.control, name: ['role', 'storeIds'] });
  const checklistStoreIds = CHECKLIST_ROLES.includes(role) ? storeIds : [];
  const leftStoreIds = role === 'owner' ? [] : subtractStoreIds(member.storeIds, checklistStoreIds);
  const isLosingChecklists = CHECKLIST_ROLES.includes(member.role) && leftStoreIds.length > 0;
  const storesHint = member.status === 'active' ? t('members.access.storesHint') : null;

  function confirmDemotion() {
    return requestConfirmation({
      title: t('members.access.demoteSelfTitle'),
      message: t('members.access.demoteSelfMessage'),
      confirmLabel: t('common.confirm'),
      isDestructive: true,
    });
  }

  async function saveAccess(fields) {
    if (isSelf && fields.role !== member.role && !(await confirmDemotion())) return;

    const { reissuedInvite } = await dispatch(updateMember(member, fields));
    // Giving up one's own access can have closed this screen already.
    if (!navigation.isFocused()) return;
    if (reissuedInvite) navigation.replace('InviteCode', { invite: reissuedInvite });
    else navigation.goBack();
  }

  return (
    <FormScreen title={t('members.access.title')} subtitle={member.name} form={form} onSubmit={saveAccess}>
      <ConnectionNotice />
      {member.email ? (
        <AccessFields form={form} storesHint={storesHint} />
      ) : (
        <>
          <StoresField form={form} hint={storesHint} />
          <Banner variant="info" message={t('errors.member_without_email')} />
        </>
      )}
      {member.status === 'active' && isLosingChecklists && (
        <>
          <Banner icon="cloud-upload-outline" message={t('members.access.unsentWarning')} />
          <UnsentWorkBanner memberId={member.id} />
        </>
      )}
      {member.status === 'active' && (
        <FormField
          form={form}
          name="reassignToUserId"
          component={ReplacementField}
          member={member}
          storeIds={leftStoreIds}
        />
      )}
    </FormScreen>
  );
}
