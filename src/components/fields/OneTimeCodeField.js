import TextField from './TextField';

export default function OneTimeCodeField(textFieldProps) {
  return <TextField autoCapitalize="characters" autoComplete="one-time-code" autoCorrect={false} {...textFieldProps} />;
}
