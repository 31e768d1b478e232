import { readXml } from '../../xml/readXml.js';

function readInteger(element, path) {
  const text = element.getText(path);
  return /^\d{1,15}$/.test(text) ? Number(text) : null;
}

function findResultElement(envelope, elementName) {
  const [result] = envelope.listElements(`Body//${elementName}`);
  if (!result) throw new Error(`The SOAP response has no ${elementName} element`);
  return result;
}

export function parseDistributionResponse(bytes) {
  return readXml(bytes, (envelope) => {
    const result = findResultElement(envelope, 'retDistDFeInt');
    return {
      statusCode: readInteger(result, 'cStat'),
      lastNsu: readInteger(result, 'ultNSU'),
      maxNsu: readInteger(result, 'maxNSU'),
      documents: result.listElements('loteDistDFeInt/docZip').map((document) => ({
        nsu: readInteger(document, '@NSU'),
        gzipBytes: Buffer.from(document.getText() ?? '', 'base64'),
      })),
    };
  });
}

export function parseEventResponse(bytes) {
  return readXml(bytes, (envelope) => {
    const result = findResultElement(envelope, 'retEnvEvento');
    return {
      statusCode: readInteger(result, 'cStat'),
      events: result.listElements('retEvento/infEvento').map((event) => ({
        accessKey: event.getText('chNFe'),
        statusCode: readInteger(event, 'cStat'),
      })),
    };
  });
}
