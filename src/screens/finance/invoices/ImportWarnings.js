import { getLocalDate } from '@prumo/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import useFormatters from '../../../hooks/useFormatters';

const CERTIFICATE_PROBLEMS = ['no_certificate', 'certificate_expired', 'certificate_rejected'];

export default function ImportWarnings({ status, store }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatters();
  const { problem, nextImportAt, missingDocumentCount, unreadableDocumentCount } = status;
  const openCertificates = store.role === 'owner' ? () => navigation.navigate('Certificates') : undefined;

  return (
    <>
      {problem && (
        <Banner
          message={t(`invoices.problems.${problem}`, {
            context: store.role,
            time: nextImportAt && formatTime(nextImportAt, store.timezone),
          })}
          onPress={CERTIFICATE_PROBLEMS.includes(problem) ? openCertificates : undefined}
        />
      )}
      {status.isCertificateExpiring && (
        <Banner
          message={t('invoices.certificateExpiring', {
            date: formatDate(getLocalDate(status.certificateExpiresAt, store.timezone)),
          })}
          onPress={openCertificates}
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
