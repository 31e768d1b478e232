import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import FailureLayout from './FailureLayout';

/** The error boundary's fallback. Sessions live outside React, so uploads continue while it shows. */
export default function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <FailureLayout
      icon="alert-circle-outline"
      title={t('failure.crashTitle')}
      message={t('failure.crashMessage')}
      mainAction={<Button label={t('failure.backToStart')} onPress={resetErrorBoundary} />}
    />
  );
}
