import { getRunStatus } from '@prumo/domain/checklists';
import { listFieldChanges, pickFields } from '@prumo/domain/collections';

const AUDITED_FIELD_NAMES = ['assigneeId', 'assigneeRole', 'dueAt', 'excuseReason'];

/** Builds the audit event of `action`, which turned `previousRun` into `run`. `run` has its template's `name`. */
export function buildRunEvent({ previousRun, run, action, actedAt, now }) {
  const getValues = (source) => ({ status: getRunStatus(source, now), ...pickFields(source, AUDITED_FIELD_NAMES) });
  const changes = listFieldChanges(getValues(previousRun), getValues(run));
  const details = { ...pickFields(run, ['name', 'storeId', 'date', 'startAt', 'timezone']), actedAt, changes };
  return { subjectType: 'run', subjectId: run.id, action, details, createdAt: now };
}
