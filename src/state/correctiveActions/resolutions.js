// What an `operation` whose payload has a `note` does to the records. As on the server, the first one is kept.

export function applyAlertResolution(records, alertId, { payload, createdAt, userName }) {
  if (records.get('alert', alertId)?.resolvedAt) return;
  records.update('alert', alertId, {
    resolvedAt: createdAt,
    resolvedByUserName: userName,
    resolutionNote: payload.note,
  });
}

export function applyActionClosing(records, actionId, { payload: { note, photoKey = null }, createdAt, userName }) {
  if (records.get('correctiveAction', actionId)?.closedAt) return;
  records.update('correctiveAction', actionId, {
    closedAt: createdAt,
    closedByUserName: userName,
    closingNote: note,
    photoKey,
  });
}
