import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import useActiveStore from '../../hooks/useActiveStore';
import IconParagraph from './IconParagraph';

export default function SoleOwnedCompanyCard({ company }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The Members screen shows the company of the active store.
  const isActiveCompany = useActiveStore()?.companyId === company.id;

  return (
    <Card>
      <IconParagraph icon="domain" title={company.name} text={t('settings.deleteAccount.handOverText')} />
      {isActiveCompany ? (
        <Button
          variant="secondary"
          isCompact
          label={t('settings.deleteAccount.handOver')}
          onPress={() => navigation.navigate('Members')}
        />
      ) : (
        <AppText variant="caption">{t('settings.deleteAccount.switchStoreHint')}</AppText>
      )}
      <Button
        variant="danger"
        isCompact
        label={t('settings.deleteCompany.title')}
        onPress={() => navigation.navigate('DeleteCompany', { company })}
      />
    </Card>
  );
}
