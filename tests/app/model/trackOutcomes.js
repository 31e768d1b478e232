/** Adds `acknowledgedIds` and `failedIds` to `world`: the operations that any device has stored with that status. */
export default function trackOutcomes(world) {
  const idsByStatus = { acknowledged: new Set(), failed: new Set() };
  for (const { adapters } of world.devices) {
    const { openDatabase } = adapters.sqlite;
    adapters.sqlite.openDatabase = async (name) => {
      const connection = await openDatabase(name);
      async function runAsync(sql, parameters) {
        await connection.runAsync(sql, parameters);
        if (!sql.startsWith('INSERT INTO operations')) return;
        const { id, status } = JSON.parse(parameters[1]);
        idsByStatus[status]?.add(id);
      }
      return { ...connection, runAsync };
    };
  }
  Object.assign(world, { acknowledgedIds: idsByStatus.acknowledged, failedIds: idsByStatus.failed });
}
