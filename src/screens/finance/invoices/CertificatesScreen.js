import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import useActiveStore from '../../../hooks/useActiveStore';
import useList from '../../../hooks/useList';
import { getCertificatesSource } from '../../../state/invoices/sources';
import CertificateCard from './CertificateCard';

export default function CertificatesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { companyId, companyName } = useActiveStore();
  const certificates = useList(getCertificatesSource(companyId));

  return (
    <Screen
      title={t('certificates.title')}
      subtitle={companyName}
      mainAction={
        <Button
          icon="plus"
          label={t(certificates.records.length > 0 ? 'certificates.addOrReplace' : 'certificates.add')}
          onPress={() => navigation.navigate('CertificateUpload')}
        />
      }
    >
      <CardList
        list={certificates}
        renderItem={(certificate) => <CertificateCard key={certificate.id} certificate={certificate} />}
        emptyState={
          <EmptyState
            icon="certificate-outline"
            title={t('certificates.emptyTitle')}
            message={t('certificates.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
