import { acceptInviteSchema } from '@prumo/domain/members';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import FormField from '../../components/fields/FormField';
import FormScreen from '../../components/FormScreen';
import useFieldErrors from '../../hooks/useFieldErrors';
import useSchemaForm from '../../hooks/useSchemaForm';
import { acceptInvite } from '../../state/members/thunks';
import ConnectionNotice from './ConnectionNotice';
import useOpenStore from './useOpenStore';

export default function JoinCompanyScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openStore = useOpenStore();
  const form = useSchemaForm(acceptInviteSchema, { code: '' });

  const joinCompany = useFieldErrors(form, { invalid_code: 'code', already_member: 'code' }, async (fields) => {
    const { storeIds } = await dispatch(acceptInvite(fields));
    if (storeIds.length === 1) await openStore(storeIds[0]);
    else navigation.goBack();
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
        label={t('stores.join.code')}
        hint={t('stores.join.codeHint')}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
