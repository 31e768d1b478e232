import { acceptInviteSchema } from '@prumo/domain/members';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import FormField from '../../components/fields/FormField';
import OneTimeCodeField from '../../components/fields/OneTimeCodeField';
import FormScreen from '../../components/FormScreen';
import useFeedback from '../../hooks/useFeedback';
import useFieldErrors from '../../hooks/useFieldErrors';
import useSchemaForm from '../../hooks/useSchemaForm';
import { acceptInvite } from '../../state/members/thunks';
import ConnectionNotice from './ConnectionNotice';
import useOpenStore from './useOpenStore';

const FIELD_NAMES_BY_CODE = { invalid_code: 'code', already_member: 'code', invite_stores_deleted: 'code' };

export default function JoinCompanyScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const openStore = useOpenStore();
  const form = useSchemaForm(acceptInviteSchema, { code: '' });

  const joinCompany = useFieldErrors(form, FIELD_NAMES_BY_CODE, async (fields) => {
    const { storeIds, needsNewSession } = await dispatch(acceptInvite(fields));
    if (needsNewSession) showToast(t('stores.join.signInAgain'));
    if (storeIds.length === 1 && !needsNewSession) await openStore(storeIds[0]);
    else if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <FormScreen
      title={t('stores.join.title')}
      form={form}
      submitLabel={t('stores.join.submit')}
      asksBeforeLeaving={false}
      onSubmit={joinCompany}
    >
      <ConnectionNotice />
      <FormField
        form={form}
        name="code"
        component={OneTimeCodeField}
        label={t('stores.join.code')}
        hint={t('stores.join.codeHint')}
      />
    </FormScreen>
  );
}
