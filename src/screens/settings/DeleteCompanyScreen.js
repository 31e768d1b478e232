import { COMPANY_RESTORE_DAY_COUNT } from '@prumo/domain/accounts';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Card from '../../components/Card';
import useFeedback from '../../hooks/useFeedback';
import { deleteCompany } from '../../state/profile/thunks';
import DeletionForm from './DeletionForm';
import IconParagraph from './IconParagraph';

export default function DeleteCompanyScreen({ navigation, route }) {
  const { company } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const confirmation = {
    title: t('settings.deleteCompany.prompt', { name: company.name }),
    message: t('settings.deleteCompany.restorable', { dayCount: COMPANY_RESTORE_DAY_COUNT }),
    confirmLabel: t('common.delete'),
  };

  async function submitDeletion(password) {
    await dispatch(deleteCompany(company.id, password));
    showToast(t('settings.deleteCompany.done'));
    navigation.goBack();
  }

  return (
    <DeletionForm
      title={t('settings.deleteCompany.title')}
      subtitle={company.name}
      submitLabel={t('settings.deleteCompany.submit')}
      confirmation={confirmation}
      onDelete={submitDeletion}
    >
      <Card>
        <IconParagraph
          icon="trash-can-outline"
          color="danger"
          title={t('settings.deleteCompany.removedTitle')}
          text={t('settings.deleteCompany.removedText', { dayCount: COMPANY_RESTORE_DAY_COUNT })}
        />
      </Card>
      <Card>
        <IconParagraph
          icon="file-export-outline"
          title={t('settings.deleteCompany.exportTitle')}
          text={t('settings.deleteCompany.exportText')}
        />
      </Card>
    </DeletionForm>
  );
}
