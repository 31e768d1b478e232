import TextField from './TextField';

/** A CNPJ can contain letters, so this keeps the full keyboard. */
export default function TaxIdField(textFieldProps) {
  return (
    <TextField
      label="CNPJ"
      placeholder="00.000.000/0000-00"
      autoCapitalize="characters"
      autoCorrect={false}
      {...textFieldProps}
    />
  );
}
