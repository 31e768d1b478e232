import { useTranslation } from 'react-i18next';
import TextField from './TextField';

export default function EmailField(textFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('common.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...textFieldProps}
    />
  );
}
