import { useTranslation } from 'react-i18next';
import useAdapters from '../../hooks/useAdapters';
import { resolveLocale } from '../../locales';
import FailureLayout from './FailureLayout';

export default function MissingApiUrlScreen() {
  const { system } = useAdapters();
  // The runtime, which applies the saved language, is not started without an API address.
  const { t } = useTranslation('translation', { lng: resolveLocale('system', system.getLanguageTags()) });
  return (
    <FailureLayout
      icon="server-off"
      title={t('failure.missingServerTitle')}
      message={t('failure.missingServerMessage')}
    />
  );
}
