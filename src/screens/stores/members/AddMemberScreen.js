import { normalizeText } from '@prumo/domain/input';
import { createMemberSchema } from '@prumo/domain/members';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import FormField from '../../../components/fields/FormField';
import FormScreen from '../../../components/FormScreen';
import useActiveStore from '../../../hooks/useActiveStore';
import useAdapters from '../../../hooks/useAdapters';
import useFeedback from '../../../hooks/useFeedback';
import useNewId from '../../../hooks/useNewId';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { selectMembers } from '../../../state/members/selectors';
import { createMember } from '../../../state/members/thunks';
import ConnectionNotice from '../ConnectionNotice';
import StoresField from './StoresField';

/** Adds staff who have no e-mail address. */
export default function AddMemberScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { crypto } = useAdapters();
  const { requestConfirmation, showToast } = useFeedback();
  const store = useActiveStore();
  const members = useSelector((state) => selectMembers(state, store.companyId));
  const form = useSchemaForm(createMemberSchema, {
    id: useNewId(),
    companyId: store.companyId,
    name: '',
    storeIds: [route.params?.storeId ?? store.id],
  });

  function confirmName({ id, name }) {
    const hasNamesake = members.some(
      (member) => member.id !== id && member.status === 'active' && normalizeText(member.name) === normalizeText(name),
    );
    if (!hasNamesake) return true;
    return requestConfirmation({
      title: t('members.add.duplicateTitle'),
      message: t('members.add.duplicateMessage', { name }),
      confirmLabel: t('members.add.duplicateConfirm'),
    });
  }

  async function addAndShowCode(fields) {
    if (await confirmName(fields)) navigation.replace('MemberCode', { member: await dispatch(createMember(fields)) });
  }

  async function addAndClearName(fields) {
    if (!(await confirmName(fields))) return;
    const { name } = await dispatch(createMember(fields));
    form.reset({ ...fields, id: crypto.createUuid(), name: '' });
    showToast(t('members.add.done', { name }));
  }

  return (
    <FormScreen
      title={t('members.add.title')}
      subtitle={store.companyName}
      form={form}
      submitLabel={t('members.add.submit')}
      secondaryAction={
        <Button variant="secondary" label={t('members.add.addAnother')} onPress={form.handleSubmit(addAndClearName)} />
      }
      onSubmit={addAndShowCode}
    >
      <ConnectionNotice />
      <FormField form={form} name="name" label={t('common.name')} autoComplete="off" autoCapitalize="words" />
      <StoresField form={form} />
      <AppText variant="caption">{t('members.add.explanation')}</AppText>
    </FormScreen>
  );
}
