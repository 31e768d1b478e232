/** Returns the options of an OptionSheet or SelectField that chooses the `id` of one of `records` by its `name`. */
export default function buildRecordOptions(records) {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
