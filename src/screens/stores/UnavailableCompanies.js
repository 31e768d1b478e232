import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import useAdapters from '../../hooks/useAdapters';
import useFeedback from '../../hooks/useFeedback';
import useFormatters from '../../hooks/useFormatters';
import { restoreCompany } from '../../state/profile/thunks';
import { selectProfile } from '../../state/scope/selectors';
import IconParagraph from '../settings/IconParagraph';

/** The ways back into the companies that this session cannot open: a new sign-in, or a restore. */
export default function UnavailableCompanies() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { system } = useAdapters();
  const { requestConfirmation, showToast } = useFeedback();
  const { formatDateTime } = useFormatters();
  const { hasRevokedMembership, restorableCompanies = [] } = useSelector(selectProfile);

  async function confirmRestore({ id, name }) {
    const isConfirmed = await requestConfirmation({
      title: t('settings.restoreCompany.prompt', { name }),
      message: t('settings.restoreCompany.effects'),
      confirmLabel: t('settings.restoreCompany.confirm'),
    });
    if (!isConfirmed) return;
    await dispatch(restoreCompany(id));
    showToast(t('settings.restoreCompany.done'));
  }

  return (
    <>
      {hasRevokedMembership && (
        <Banner
          icon="lock-outline"
          message={t('auth.revoked.banner')}
          onPress={() => navigation.navigate('SignInAgain')}
        />
      )}
      {restorableCompanies.map((company) => (
        <Card key={company.id} stripe="missed">
          <IconParagraph
            icon="domain-off"
            title={company.name}
            text={t('settings.restoreCompany.deadline', {
              deadline: formatDateTime(company.restorableUntil, system.getTimezone()),
            })}
          />
          <Button
            variant="secondary"
            isCompact
            label={t('settings.restoreCompany.action')}
            onPress={() => confirmRestore(company)}
          />
        </Card>
      ))}
    </>
  );
}
