// An .xlsx file is a zip archive of XML parts. Each is parsed as it is decompressed, 16 KB at a time.
import { MAX_EXPANDED_WORKBOOK_BYTES } from '@prumo/domain/imports';
import { decode, Parser } from 'saxen';
import yauzl from 'yauzl';
import { createComplexityError } from './limits.js';

const MAX_RESERVED_BYTES = 32 * 1024 * 1024;
// The parser holds the text since the last tag. A cell has at most 32,767 characters.
const MAX_TEXT_LENGTH = 256 * 1024;
const MAX_DEPTH = 100;
const TEXT_ELEMENT_NAMES = ['v', 't'];
const TEXT_RUN_BYTES = 32;

const removePrefix = (qualifiedName) => qualifiedName.slice(qualifiedName.indexOf(':') + 1);

/**
 * Calls `onOpen[name](attributes)` and `onClose[name](text)` for the elements of `stream`, until `isDone()`.
 * `text` joins the content of the element's `v` and `t` descendants, without phonetic guides.
 */
async function parseXml(stream, reserveMemory, { onOpen = {}, onClose = {}, isDone }) {
  const [openHandlers, closeHandlers] = [onOpen, onClose].map((handlers) => new Map(Object.entries(handlers)));
  const openNames = [];
  let text = '';
  let lengthSinceTag = 0;
  function addText(value) {
    if (!TEXT_ELEMENT_NAMES.includes(openNames.at(-1)) || openNames.at(-2) === 'rPh') return;
    reserveMemory(value.length + (text ? TEXT_RUN_BYTES : 0));
    text += value;
  }

  const parser = new Parser();
  parser.on('openTag', (qualifiedName, getAttributes) => {
    const name = removePrefix(qualifiedName);
    if (openNames.push(name) > MAX_DEPTH) throw createComplexityError(`Elements are nested over ${MAX_DEPTH} deep`);
    lengthSinceTag = 0;
    if (closeHandlers.has(name)) text = '';
    openHandlers.get(name)?.(getAttributes());
  });
  parser.on('text', (value) => addText(decode(value)));
  parser.on('cdata', addText);
  parser.on('closeTag', () => closeHandlers.get(openNames.pop())?.(text));

  for await (const chunk of stream.setEncoding('utf8')) {
    lengthSinceTag += chunk.length;
    parser.write(chunk);
    if (isDone?.()) return;
    if (lengthSinceTag > MAX_TEXT_LENGTH) throw createComplexityError(`A text exceeds ${MAX_TEXT_LENGTH} characters`);
  }
  parser.end();
}

async function readEntriesByPath(archive) {
  const entriesByPath = new Map();
  let expandedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    // yauzl fails an entry that exceeds its declared size.
    expandedBytes += entry.uncompressedSize;
    if (expandedBytes > MAX_EXPANDED_WORKBOOK_BYTES) {
      throw createComplexityError(`The workbook expands beyond ${MAX_EXPANDED_WORKBOOK_BYTES} bytes`);
    }
    entriesByPath.set(`/${entry.fileName}`, entry);
  }
  return entriesByPath;
}

/** Returns `readPart(path, handlers)`, and `reserveMemory(byteCount)`, which handlers call for what they keep. */
export async function openWorkbook(bytes) {
  const archive = await yauzl.fromBufferPromise(bytes);
  const entriesByPath = await readEntriesByPath(archive);
  let reservedBytes = 0;
  function reserveMemory(byteCount) {
    reservedBytes += byteCount;
    if (reservedBytes > MAX_RESERVED_BYTES) {
      throw createComplexityError(`The workbook's content takes more than ${MAX_RESERVED_BYTES} bytes of memory`);
    }
  }
  async function readPart(path, handlers) {
    const entry = entriesByPath.get(path);
    // Each part is read once, so the expanded size limits the time.
    if (!entriesByPath.delete(path)) throw new Error(`The part ${path} is missing or used twice`);
    await parseXml(await archive.openReadStreamPromise(entry), reserveMemory, handlers);
  }
  return { readPart, reserveMemory };
}
