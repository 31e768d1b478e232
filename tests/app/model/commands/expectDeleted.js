/** The result of a command that deletes the row `id`, which the server may never have stored. */
export default function expectDeleted(tableName, id) {
  return {
    storedSql: `SELECT WHERE NOT EXISTS (SELECT FROM ${tableName} WHERE id = $1 AND deleted_at IS NULL)`,
    values: [id],
  };
}
