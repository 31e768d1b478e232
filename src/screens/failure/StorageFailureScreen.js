import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import FailureLayout from './FailureLayout';

export default function StorageFailureScreen({ onRetry }) {
  const { t } = useTranslation();
  return (
    <FailureLayout
      icon="database-alert-outline"
      title={t('failure.storageTitle')}
      message={t('failure.storageMessage')}
      mainAction={<Button label={t('common.retry')} onPress={onRetry} />}
    />
  );
}
