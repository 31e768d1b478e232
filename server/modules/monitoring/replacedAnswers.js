/**
 * Tells whether the answer `a` has been answered again, in the order of getLatestAnswers in the domain.
 * A conflicting answer is replaced only by a later conflicting answer of its own author.
 */
export const IS_REPLACED_SQL = `EXISTS (
  SELECT FROM answers later
  WHERE later.run_id = a.run_id AND later.task_def_id = a.task_def_id AND later.is_conflicting = a.is_conflicting
    AND (NOT a.is_conflicting OR later.by_user_id = a.by_user_id)
    AND (least(later.answered_at, later.received_at), later.answered_at, later.sequence)
      > (least(a.answered_at, a.received_at), a.answered_at, a.sequence))`;
