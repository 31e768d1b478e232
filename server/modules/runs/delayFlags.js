import { isAnsweredBeforeDelay } from '@prumo/domain/checklists';
import { queryRows, updateRow } from '../../database/rows.js';

const DELAY_FLAG = 'delay_not_elapsed';

/**
 * Sets or clears the flag on each answer of the locked run `runId`. It depends on two answers, which can arrive in
 * either order, so it is computed again after each submission.
 */
export async function updateDelayFlags(client, runId) {
  const answers = await queryRows(
    client,
    `SELECT id, task_def_id, task, is_skipped, is_conflicting, flags, answered_at
     FROM answers WHERE run_id = $1 ORDER BY answered_at, sequence`,
    [runId],
  );
  const acceptedAnswers = answers.filter((answer) => !answer.isConflicting);
  for (const answer of answers) {
    // A conflicting answer must not change the flags of a finished run.
    const isEarly = isAnsweredBeforeDelay(answer, answer.isConflicting ? answers : acceptedAnswers);
    if (isEarly === answer.flags.includes(DELAY_FLAG)) continue;
    const flags = isEarly ? [...answer.flags, DELAY_FLAG] : answer.flags.filter((flag) => flag !== DELAY_FLAG);
    await updateRow(client, 'answers', answer.id, { flags });
  }
}
