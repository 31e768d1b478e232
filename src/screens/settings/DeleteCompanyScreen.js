import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Card from '../../components/Card';
import useFeedback from '../../hooks/useFeedback';
import { deleteCompany } from '../../state/device/profileThunks';
import DeletionForm from './DeletionForm';
import IconParagraph from './IconParagraph';

export default function DeleteCompanyScreen({ navigation, route }) {
  const { company } = route.params;
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.deleteCompany' });
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const question = { title: t('question', { name: company.name }), message: t('irreversible') };

  async function submitDeletion(password) {
    await dispatch(deleteCompany(company.id, password));
    showToast(t('done'));
    navigation.goBack();
  }

  return (
    <DeletionForm
      title={t('title')}
      subtitle={company.name}
      submitLabel={t('submit')}
      question={question}
      onDelete={submitDeletion}
    >
      <Card>
        <IconParagraph icon="delete-outline" color="danger" title={t('removedTitle')} text={t('removedText')} />
      </Card>
      <Card>
        <IconParagraph icon="file-export-outline" title={t('exportTitle')} text={t('exportText')} />
      </Card>
    </DeletionForm>
  );
}
