import { ParseOption, XmlDocument, XmlParseError } from 'libxml2-wasm';

const PARSE_OPTIONS = { option: ParseOption.XML_PARSE_NO_XXE | ParseOption.XML_PARSE_NONET };
// Every tag, attribute and reference has one of these, so their count bounds the memory of the parsed tree.
const MARKUP_BYTES = [...Buffer.from('<=&')];
// SEFAZ limits an NF-e to 500 KB, which holds about 50,000 tags.
const MAX_MARKUP_COUNT = 200_000;

export class XmlLimitError extends Error {}

function requireBoundedMarkup(bytes) {
  const markupCount = bytes.reduce((count, byte) => count + Number(MARKUP_BYTES.includes(byte)), 0);
  if (markupCount > MAX_MARKUP_COUNT) {
    throw new XmlLimitError(
      `The XML has ${markupCount} tags, attributes and references; the limit is ${MAX_MARKUP_COUNT}`,
    );
  }
}

// Elements are matched by local name, because issuers' software omits or prefixes the namespace.
const toXpath = (path) => path.replace(/(^|\/)(\w+)/g, '$1*[local-name()="$2"]');

function createElementReader(element) {
  return {
    name: element.name,
    /** Returns the trimmed text at `path`, such as `emit/xNome` or `@Id`, or null when it is absent or empty. */
    getText: (path = '.') => element.get(toXpath(path))?.content.trim() || null,
    countElements: (path) => element.eval(`count(${toXpath(path)})`),
    listElements: (path) => element.find(toXpath(path)).map(createElementReader),
  };
}

/**
 * Parses `bytes` and returns `readRoot(rootElement)`. Elements are freed when that call returns.
 * Throws XmlParseError for malformed XML and for a DOCTYPE, which is what declares entities, and XmlLimitError
 * for more markup than any NF-e has.
 */
export function readXml(bytes, readRoot) {
  requireBoundedMarkup(bytes);
  const document = XmlDocument.fromBuffer(bytes, PARSE_OPTIONS);
  try {
    if (document.dtd) throw new XmlParseError('DOCTYPE is not allowed', []);
    return readRoot(createElementReader(document.root));
  } finally {
    document.dispose();
  }
}
