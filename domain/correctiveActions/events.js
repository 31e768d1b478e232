function buildClosingEvent({ id, closedAt, closedByUserName, closingNote, photoKey }) {
  return { id, kind: 'closing', occurredAt: closedAt, byUserName: closedByUserName, note: closingNote, photoKey };
}

/**
 * Lists the action's alerts, comments and closing, oldest first. Each has `id`, `occurredAt`, `byUserName`, `note`,
 * `photoKey` and `kind`, which is alert, comment, report or closing.
 */
export function listActionEvents(action) {
  const alerts = action.alerts.map((alert) => ({ ...alert, kind: 'alert', occurredAt: alert.answeredAt }));
  const comments = action.comments.map((comment) => ({
    ...comment,
    kind: comment.isDoneReport ? 'report' : 'comment',
    occurredAt: comment.commentedAt,
  }));
  const closings = action.closedAt ? [buildClosingEvent(action)] : [];
  return [...alerts.reverse(), ...comments, ...closings].sort((left, right) =>
    left.occurredAt.localeCompare(right.occurredAt),
  );
}
