import TextField from './TextField';

/** A list with fewer items than this needs no search. */
export const MIN_SEARCHABLE_COUNT = 9;

export default function SearchField(textFieldProps) {
  return <TextField icon="magnify" autoCorrect={false} returnKeyType="search" {...textFieldProps} />;
}
