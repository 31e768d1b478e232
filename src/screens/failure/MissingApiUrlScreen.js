import { useTranslation } from 'react-i18next';
import FailureLayout from './FailureLayout';

export default function MissingApiUrlScreen() {
  const { t } = useTranslation();
  return (
    <FailureLayout
      icon="server-off"
      title={t('failure.missingServerTitle')}
      message={t('failure.missingServerMessage')}
    />
  );
}
