import { updateCompanySchema } from '@prumo/domain/stores';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import FormScreen from '../../components/FormScreen';
import useFormatters from '../../hooks/useFormatters';
import useSchemaForm from '../../hooks/useSchemaForm';
import { updateCompany } from '../../state/stores/thunks';
import CompanyFields from './CompanyFields';

export default function EditCompanyScreen({ navigation, route }) {
  const { company } = route.params;
  const { t } = useTranslation();
  const { formatTaxId } = useFormatters();
  const dispatch = useDispatch();
  const form = useSchemaForm(updateCompanySchema, { name: company.name, taxId: formatTaxId(company.taxId) });
  const deleteAction = {
    icon: 'trash-can-outline',
    label: t('settings.deleteCompany.title'),
    onPress: () => navigation.navigate('DeleteCompany', { company }),
  };

  async function saveCompany(fields) {
    await dispatch(updateCompany(company, fields));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('stores.company.editTitle')}
      subtitle={company.name}
      headerActions={[deleteAction]}
      form={form}
      onSubmit={saveCompany}
    >
      <CompanyFields form={form} />
    </FormScreen>
  );
}
