// The state and polling rules of the mock SEFAZ, for one CNPJ.
import { HOUR_MS } from '@prumo/domain/time';

const BATCH_SIZE = 50;
const MAX_DOCUMENT_REQUESTS_PER_HOUR = 20;

export function createTaxpayerAccount(clock) {
  const documents = [];
  const fullXmlByAccessKey = new Map();
  const awareAccessKeys = new Set();
  const documentRequestTimes = [];
  let deliveredNsu = 0;
  let nextBatchAtMs = 0;
  let blockedUntilMs = 0;

  const getNowMs = () => clock.now().getTime();

  function publishDocuments(contents) {
    contents.forEach((content) => documents.push({ nsu: documents.length + 1, content }));
  }

  function blockAccount() {
    blockedUntilMs = getNowMs() + HOUR_MS;
    return { statusCode: 656, lastNsu: deliveredNsu, maxNsu: 0 };
  }

  return {
    publishDocuments,

    /** Sets the XML that an awareness event for `accessKey` publishes. */
    setFullXml: (accessKey, xml) => fullXmlByAccessKey.set(accessKey, xml),

    queryBatch(lastNsu) {
      if (getNowMs() < Math.max(blockedUntilMs, nextBatchAtMs) || lastNsu < deliveredNsu) return blockAccount();
      if (lastNsu > documents.length) return { statusCode: 589 };

      const batch = documents.slice(lastNsu, lastNsu + BATCH_SIZE);
      deliveredNsu = lastNsu + batch.length;
      if (deliveredNsu === documents.length) nextBatchAtMs = getNowMs() + HOUR_MS;
      const statusCode = batch.length > 0 ? 138 : 137;
      return { statusCode, lastNsu: deliveredNsu, maxNsu: documents.length, documents: batch };
    },

    queryDocument(nsu) {
      documentRequestTimes.push(getNowMs());
      const recentRequestCount = documentRequestTimes.filter((timeMs) => timeMs > getNowMs() - HOUR_MS).length;
      if (getNowMs() < blockedUntilMs || recentRequestCount > MAX_DOCUMENT_REQUESTS_PER_HOUR) return blockAccount();

      const matches = documents.filter((document) => document.nsu === nsu);
      return { statusCode: matches.length > 0 ? 138 : 137, lastNsu: nsu, maxNsu: documents.length, documents: matches };
    },

    /** Returns the event's cStat. */
    registerAwareness(accessKey) {
      if (awareAccessKeys.has(accessKey)) return 573;
      awareAccessKeys.add(accessKey);
      if (fullXmlByAccessKey.has(accessKey)) publishDocuments([fullXmlByAccessKey.get(accessKey)]);
      return 135;
    },
  };
}
