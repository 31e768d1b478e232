/**
 * Real SQLite through sql.js, behind expo-sqlite's connection methods.
 * With `storage`, a Map, each commit that changed rows saves the database file there.
 */
export function createFakeSqlite(SQL, storage) {
  const databasesByName = new Map();
  const openConnections = new Set();
  let isDiskFull = false;

  function getDatabase(name) {
    if (!databasesByName.has(name)) databasesByName.set(name, new SQL.Database(storage?.get(`sqlite/${name}`)));
    return databasesByName.get(name);
  }

  async function openDatabase(name) {
    const database = getDatabase(name);
    const state = { name, isValid: true, isInTransaction: false, hasChanges: false };
    openConnections.add(state);

    function requireValidConnection() {
      if (!state.isValid) throw new Error("Call to function 'NativeDatabase.prepareAsync' has been rejected");
    }

    function requireDiskSpace(sql) {
      const createsWalIndex = sql.includes('journal_mode = WAL') && !sql.includes('locking_mode = EXCLUSIVE');
      const writesPages = sql === 'COMMIT' && state.hasChanges;
      if (isDiskFull && (createsWalIndex || writesPages)) throw new Error('database or disk is full');
    }

    return {
      async execAsync(sql) {
        requireValidConnection();
        requireDiskSpace(sql);
        database.exec(sql);
        if (sql === 'BEGIN') state.isInTransaction = true;
        if (sql !== 'COMMIT') return;
        if (state.hasChanges) storage?.set(`sqlite/${name}`, database.export());
        Object.assign(state, { isInTransaction: false, hasChanges: false });
      },
      async runAsync(sql, parameters) {
        requireValidConnection();
        database.run(sql, parameters);
        state.hasChanges ||= database.getRowsModified() > 0;
      },
      async getAllAsync(sql, parameters) {
        requireValidConnection();
        const [{ columns, values } = { values: [] }] = database.exec(sql, parameters);
        return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
      },
      async closeAsync() {
        if (state.isInTransaction) database.exec('ROLLBACK');
        state.isValid = false;
        openConnections.delete(state);
      },
    };
  }

  return {
    openDatabase,
    async deleteDatabase(name) {
      if ([...openConnections].some((state) => state.name === name)) throw new Error(`Database ${name} is open`);
      if (!databasesByName.delete(name)) throw new Error(`Database ${name} not found`);
      storage?.delete(`sqlite/${name}`);
    },

    listDatabaseNames: () => [...databasesByName.keys()],
    setDiskFull(value) {
      isDiskFull = value;
    },
    /** Makes every open connection reject, as after Android recreates the activity. */
    invalidateConnections() {
      for (const state of openConnections) state.isValid = false;
    },
  };
}
