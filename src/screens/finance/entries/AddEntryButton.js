import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';

export default function AddEntryButton({ kind, store }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="plus"
      label={t(`finance.${kind}.add`)}
      onPress={() => navigation.navigate('FinanceEntryForm', { kind, store })}
    />
  );
}
