import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useDeviceDispatch, useDeviceSelector } from '../../hooks/useDevice';
import useFeedback from '../../hooks/useFeedback';
import useList from '../../hooks/useList';
import { deleteAccount } from '../../state/device/sessionThunks';
import { SOLE_OWNED_COMPANIES_SOURCE } from '../../state/profile/sources';
import { selectUnsentCount } from '../../state/queue/selectors';
import DeletionForm from './DeletionForm';
import IconParagraph from './IconParagraph';
import PinGate from './PinGate';
import SoleOwnedCompanyCard from './SoleOwnedCompanyCard';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const dispatch = useDeviceDispatch();
  const { showToast } = useFeedback();
  const userId = useDeviceSelector((state) => state.activeUserId);
  const unsentCount = useSelector(selectUnsentCount);
  const companies = useList(SOLE_OWNED_COMPANIES_SOURCE);

  async function submitDeletion(password) {
    try {
      await dispatch(deleteAccount(userId, password));
    } catch (error) {
      if (error.code === 'last_owner') companies.refresh();
      throw error;
    }
    showToast(t('settings.deleteAccount.done'));
  }

  if (!companies.hasData) {
    return (
      <Screen title={t('settings.deleteAccount.title')}>
        <LoadingState error={companies.error} onRetry={companies.refresh} />
      </Screen>
    );
  }

  if (companies.records.length > 0) {
    return (
      <Screen title={t('settings.deleteAccount.title')}>
        <ScrollContent>
          <Banner message={t('settings.deleteAccount.soleOwner', { count: companies.records.length })} />
          {companies.records.map((company) => (
            <SoleOwnedCompanyCard key={company.id} company={company} />
          ))}
        </ScrollContent>
      </Screen>
    );
  }

  const unsentWarning = unsentCount > 0 ? t('settings.deleteAccount.unsent', { count: unsentCount }) : null;
  const confirmation = {
    title: t('settings.deleteAccount.prompt'),
    message: unsentWarning ?? t('settings.deleteAccount.irreversible'),
    confirmLabel: t('settings.deletion.confirm'),
  };
  return (
    <PinGate title={t('settings.deleteAccount.title')}>
      <DeletionForm
        title={t('settings.deleteAccount.title')}
        submitLabel={t('settings.deleteAccount.submit')}
        confirmation={confirmation}
        onDelete={submitDeletion}
      >
        {unsentWarning && <Banner variant="error" message={unsentWarning} />}
        <Card>
          <IconParagraph
            icon="trash-can-outline"
            color="danger"
            title={t('settings.deleteAccount.removedTitle')}
            text={t('settings.deleteAccount.removedText')}
          />
        </Card>
        <Card>
          <IconParagraph
            icon="archive-outline"
            title={t('settings.deleteAccount.keptTitle')}
            text={t('settings.deleteAccount.keptText')}
          />
        </Card>
      </DeletionForm>
    </PinGate>
  );
}
