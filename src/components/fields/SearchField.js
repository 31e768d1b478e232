import TextField from './TextField';

export default function SearchField(textFieldProps) {
  return <TextField icon="magnify" autoCorrect={false} returnKeyType="search" {...textFieldProps} />;
}
