import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../IconButton';
import TextField from './TextField';

export default function PasswordField(textFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      label={t('common.password')}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      suffix={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="secondaryText"
          label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...textFieldProps}
    />
  );
}
