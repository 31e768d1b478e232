import { ParseOption, XmlDocument, XmlParseError } from 'libxml2-wasm';

const PARSE_OPTIONS = { option: ParseOption.XML_PARSE_NO_XXE | ParseOption.XML_PARSE_NONET };

// Elements are matched by local name, because issuers' software omits or prefixes the namespace.
const toXpath = (path) => path.replace(/(^|\/)(\w+)/g, '$1*[local-name()="$2"]');

function createElementReader(element) {
  return {
    name: element.name,
    /** Returns the trimmed text at `path`, such as `emit/xNome` or `@Id`, or null when it is absent or empty. */
    getText: (path = '.') => element.get(toXpath(path))?.content.trim() || null,
    listElements: (path) => element.find(toXpath(path)).map(createElementReader),
  };
}

/**
 * Parses `bytes` and returns `readRoot(rootElement)`. Elements are freed when that call returns.
 * Throws XmlParseError for malformed XML and for a DOCTYPE, which is what declares entities.
 */
export function readXml(bytes, readRoot) {
  const document = XmlDocument.fromBuffer(bytes, PARSE_OPTIONS);
  try {
    if (document.dtd) throw new XmlParseError('DOCTYPE is not allowed', []);
    return readRoot(createElementReader(document.root));
  } finally {
    document.dispose();
  }
}
