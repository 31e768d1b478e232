// An edit that waits behind a refused write of its record corrects it: the refused write is sent again with the edit's
// values and its own `baseVersion`, so it still cannot overwrite a colleague's. The edit follows unchanged, which keeps
// the server's version equal to the phone's.

const isVersionedEdit = ({ request }) => request?.body?.baseVersion !== undefined && request.method !== 'POST';

function getRecordPath({ recordId, request }) {
  return request.method === 'POST' ? `${request.path}/${recordId}` : request.path;
}

function canCorrect(failedItem, edit) {
  if (edit === failedItem || edit.recordId !== failedItem.recordId) return false;
  const deletesUnstoredRecord = failedItem.request.method === 'POST' && edit.request.method === 'DELETE';
  return edit.request.path === getRecordPath(failedItem) && !deletesUnstoredRecord;
}

function hasQueuedDependency(items, edit) {
  return items.slice(0, items.indexOf(edit)).some((item) => edit.dependsOn.includes(item.recordId));
}

function buildCorrectedRequest(refusedRequest, editRequest) {
  if (editRequest.method === 'DELETE') {
    return { ...editRequest, body: { baseVersion: refusedRequest.body.baseVersion } };
  }
  const { writeId, baseVersion, ...values } = editRequest.body;
  const definedEntries = Object.entries(values).filter(([, value]) => value !== undefined);
  return { ...refusedRequest, body: { ...refusedRequest.body, ...Object.fromEntries(definedEntries) } };
}

/** Returns each failed item of `items` that has an untried correction, with that correction applied and ready to send. */
export default function listCorrectedItems(items) {
  const edits = items.filter(isVersionedEdit);
  return items
    .filter((item) => item.status === 'failed')
    .flatMap((failedItem) => {
      const { correctionCount = 0 } = failedItem;
      const edit = edits.filter((candidate) => canCorrect(failedItem, candidate))[correctionCount];
      if (!edit || hasQueuedDependency(items, edit)) return [];

      const request = buildCorrectedRequest(failedItem.request, edit.request);
      return { ...failedItem, request, correctionCount: correctionCount + 1, status: 'waiting', error: null };
    });
}
