import { changeNameSchema } from '@prumo/domain/accounts';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import FormField from '../../components/fields/FormField';
import FormScreen from '../../components/FormScreen';
import { useDeviceSelector } from '../../hooks/useDevice';
import useFieldErrors from '../../hooks/useFieldErrors';
import useSchemaForm from '../../hooks/useSchemaForm';
import { selectActiveAccount } from '../../state/device/slice';
import { changeName } from '../../state/profile/thunks';
import ConnectionNotice from '../stores/ConnectionNotice';

export default function ChangeNameScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useSchemaForm(changeNameSchema, { name: useDeviceSelector(selectActiveAccount).name });

  const submitName = useFieldErrors(form, { rename_limit_reached: 'name' }, async (fields) => {
    await dispatch(changeName(fields));
    navigation.goBack();
  });

  return (
    <FormScreen title={t('settings.name.title')} form={form} onSubmit={submitName}>
      <ConnectionNotice />
      <FormField
        form={form}
        name="name"
        label={t('common.name')}
        hint={t('settings.name.hint')}
        autoComplete="name"
        autoCapitalize="words"
      />
    </FormScreen>
  );
}
