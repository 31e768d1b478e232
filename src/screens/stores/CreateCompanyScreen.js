import { createCompanySchema } from '@prumo/domain/stores';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import FormScreen from '../../components/FormScreen';
import useNewId from '../../hooks/useNewId';
import useSchemaForm from '../../hooks/useSchemaForm';
import { createCompany } from '../../state/stores/thunks';
import CompanyFields from './CompanyFields';
import ConnectionNotice from './ConnectionNotice';

export default function CreateCompanyScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useSchemaForm(createCompanySchema, { id: useNewId(), name: '', taxId: '' });

  async function saveCompany(fields) {
    const company = await dispatch(createCompany(fields));
    navigation.replace('CreateStore', { companyId: company.id, companyName: company.name, taxId: company.taxId });
  }

  return (
    <FormScreen
      title={t('stores.company.newTitle')}
      form={form}
      submitLabel={t('stores.company.create')}
      onSubmit={saveCompany}
    >
      <ConnectionNotice />
      <CompanyFields form={form} />
    </FormScreen>
  );
}
