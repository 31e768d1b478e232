import { getLocalDate } from '@prumo/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import useFormatters from '../../../hooks/useFormatters';

export default function ImportWarnings({ status, store }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatters();
  const { problem, nextImportAt, missingDocumentCount, unreadableDocumentCount } = status;
  const isOwner = store.role === 'owner';
  const openCertificates = () => navigation.navigate('Certificates');
  const actionsByProblem = {
    no_tax_id: () => navigation.navigate('EditStore', { store }),
    no_certificate: openCertificates,
    certificate_expired: openCertificates,
    certificate_rejected: openCertificates,
  };

  return (
    <>
      {problem && (
        <Banner
          message={t(`invoices.problems.${problem}`, {
            context: store.role,
            time: nextImportAt && formatTime(nextImportAt, store.timezone),
          })}
          onPress={isOwner ? actionsByProblem[problem] : undefined}
        />
      )}
      {status.isCertificateExpiring && (
        <Banner
          message={t('invoices.certificateExpiring', {
            date: formatDate(getLocalDate(status.certificateExpiresAt, store.timezone)),
          })}
          onPress={isOwner ? openCertificates : undefined}
        />
      )}
      {missingDocumentCount > 0 && (
        <Banner variant="info" message={t('invoices.missingDocuments', { count: missingDocumentCount })} />
      )}
      {unreadableDocumentCount > 0 && (
        <Banner message={t('invoices.unreadableDocuments', { count: unreadableDocumentCount })} />
      )}
    </>
  );
}
