import { buildAwarenessRequest, buildBatchRequest, buildDocumentRequest } from './requests.js';
import { parseDistributionResponse, parseEventResponse } from './responses.js';
import { postSoapRequest } from './soapClient.js';

const REQUEST_TIMEOUT_MS = 30_000;

/** The production InvoiceSource, described in docs/adapters.md. Without `trustedRootsPem`, Node's own roots apply. */
export function createSefazInvoiceSource({
  distributionUrl,
  eventUrl,
  trustedRootsPem,
  timeoutMs = REQUEST_TIMEOUT_MS,
}) {
  const sendRequest = (url, request, { credentials }) =>
    postSoapRequest(url, request, { credentials, trustedRootsPem, timeoutMs });

  return {
    async fetchBatch(query) {
      return parseDistributionResponse(await sendRequest(distributionUrl, buildBatchRequest(query), query));
    },
    async fetchDocument(query) {
      return parseDistributionResponse(await sendRequest(distributionUrl, buildDocumentRequest(query), query));
    },
    async sendAwarenessEvents(batch) {
      return parseEventResponse(await sendRequest(eventUrl, buildAwarenessRequest(batch), batch));
    },
  };
}
