/** Keeps a copy of the working set of `person`, an API client, as a device does. `query` adds parameters. */
export function createReplica(person, query = {}) {
  const records = new Map();
  let cursor;

  return {
    records,
    list: (type) => [...records].filter(([key]) => key.startsWith(`${type}/`)).map(([, record]) => record),
    get: (type, id) => records.get(`${type}/${id}`),

    /** Applies every page of changes, and returns `{isReset, pageCount, changes}`. */
    async sync() {
      const pages = [];
      do {
        const page = await person.get(`/sync?${new URLSearchParams({ ...query, ...(cursor && { cursor }) })}`);
        if (page.isReset) records.clear();
        for (const { type, id, record } of page.changes) {
          if (record) records.set(`${type}/${id}`, record);
          else records.delete(`${type}/${id}`);
        }
        cursor = page.cursor;
        pages.push(page);
      } while (pages.at(-1).hasMore);
      return {
        isReset: pages.some((page) => page.isReset),
        pageCount: pages.length,
        changes: pages.flatMap((page) => page.changes),
      };
    },
  };
}

export async function downloadReplica(person, query) {
  const replica = createReplica(person, query);
  await replica.sync();
  return replica;
}
