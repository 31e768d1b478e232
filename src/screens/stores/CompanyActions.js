import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import SectionTitle from '../../components/SectionTitle';
import RowCard from './RowCard';

/** The two ways into a company: an invite code, or creating one. */
export default function CompanyActions({ hasCompany }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {hasCompany && <SectionTitle>{t('stores.picker.otherCompany')}</SectionTitle>}
      <RowCard
        icon="ticket-confirmation-outline"
        title={t('stores.join.title')}
        subtitle={t('stores.join.hint')}
        onPress={() => navigation.navigate('JoinCompany')}
      />
      <RowCard
        icon="domain-plus"
        title={t('stores.company.create')}
        subtitle={t('stores.company.createHint')}
        onPress={() => navigation.navigate('CreateCompany')}
      />
    </>
  );
}
