import { groupBy } from '@prumo/domain/collections';
import { listActionEvents } from '@prumo/domain/correctiveActions';

function buildSection(action, alertRows) {
  const alertEvents = alertRows.map((row) => ({
    ...row,
    kind: 'alert',
    occurredAt: row.answeredAt,
    byUserName: row.author,
    // The closing is an event of its own.
    resolution: row.resolvedAt === action?.closedAt ? null : row.resolution,
  }));
  const otherEvents = action ? listActionEvents(action).filter((event) => event.kind !== 'alert') : [];
  return {
    action,
    title: action?.title ?? alertRows[0].taskTitle,
    isOpen: action ? !action.closedAt : alertRows.some((row) => !row.resolvedAt),
    events: [...alertEvents, ...otherEvents].sort((left, right) => left.occurredAt.localeCompare(right.occurredAt)),
  };
}

/**
 * Joins the alerts of `runs`, from `describeRun`, with their `actions`. Returns `{action, title, isOpen, events}` per
 * action. Alerts whose action is not in `actions` get a section without one, so that a report never omits an alert.
 */
export default function listActionSections(runs, actions) {
  const alertRows = runs.flatMap((run) => run.rows.filter((row) => row.hasAlert));
  const rowsByActionId = groupBy(alertRows, (row) => row.actionId);
  const actionsById = new Map(actions.map((action) => [action.id, action]));
  const actionIds = new Set([...actionsById.keys(), ...rowsByActionId.keys()]);
  return [...actionIds].map((id) => buildSection(actionsById.get(id), rowsByActionId.get(id) ?? []));
}
