import { createCompanyQueues } from './companyQueues.js';

const runInCompanyQueue = createCompanyQueues({ taskName: 'nested pages', maxRunning: 2, maxWaiting: 100 });

/**
 * A field of a page's item that is serialized as it grows. Keeping thousands of objects until the end would block other
 * requests, in the garbage collector and then in `JSON.stringify`.
 */
export class SerializedArray {
  buffers = [];

  append(elements) {
    if (elements.length > 0) this.buffers.push(Buffer.from(JSON.stringify(elements).slice(1, -1)));
  }
}

// A part is a string or a Buffer of JSON text.
const joinParts = (partLists) => partLists.flatMap((parts, index) => (index > 0 ? [',', ...parts] : parts));

function listValueParts(value) {
  if (!(value instanceof SerializedArray)) return [JSON.stringify(value)];
  return ['[', ...joinParts(value.buffers.map((buffer) => [buffer])), ']'];
}

function listItemParts(item) {
  const fields = Object.entries(item).map(([name, value]) => [`"${name}":`, ...listValueParts(value)]);
  return ['{', ...joinParts(fields), '}'];
}

export function serializePage({ items, nextCursor }) {
  const parts = ['{"items":[', ...joinParts(items.map(listItemParts)), `],"nextCursor":${JSON.stringify(nextCursor)}}`];
  return Buffer.concat(parts.map((part) => (typeof part === 'string' ? Buffer.from(part) : part)));
}

/**
 * Builds the handler of a list whose items have a SerializedArray, and responds with `readPage(request)`.
 * Reading a page holds a database connection throughout, so a company's requests take turns. One whose client has
 * disconnected by its turn reads nothing.
 */
export function handleNestedPage(readPage) {
  return async (request, response) => {
    await runInCompanyQueue(request.member.companyId, async () => {
      if (!response.closed) response.type('json').send(serializePage(await readPage(request)));
    });
  };
}
