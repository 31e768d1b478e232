import { isManagerRole } from '@prumo/domain/access';
import { computeAnswerFlags, computeDistanceM, findAnswerProblem, isOutOfRange } from '@prumo/domain/checklists';
import { UNIQUE_VIOLATION_SQLSTATE } from '../../database/rows.js';
import { BadRequestError, ConflictError } from '../../http/errors.js';
import { listPhotos } from './submissionQueries.js';

const PHOTO_CONSTRAINT_NAME = 'answers_photo_key_store_id_fkey';

const EVIDENCE_FIELDS = [
  'taskDefId',
  'value',
  'isSkipped',
  'photoKey',
  'note',
  'lat',
  'lng',
  'accuracyM',
  'answeredAt',
];

/** Returns the `answers` that are not replays. Throws 409 for an id that is stored with different evidence. */
export function listNewAnswers(answers, storedAnswers) {
  const storedAnswersById = new Map(storedAnswers.map((answer) => [answer.id, answer]));
  for (const answer of answers) {
    const storedAnswer = storedAnswersById.get(answer.id);
    const changedField = storedAnswer && EVIDENCE_FIELDS.find((field) => storedAnswer[field] !== answer[field]);
    if (changedField) {
      throw new ConflictError('answer_conflict', `Answer ${answer.id} is stored with a different ${changedField}`);
    }
  }
  return answers.filter((answer) => !storedAnswersById.has(answer.id));
}

/** A client that does not repeat tasks per equipment answers the template's own task. That evidence is kept too. */
function requireAnsweredTask({ tasks, templateTasks }, answer) {
  const isAnswered = ({ id }) => id === answer.taskDefId;
  const task = tasks.find(isAnswered) ?? templateTasks.find(isAnswered);
  const problem = task ? findAnswerProblem(task, answer) : 'unknown_task';
  if (problem) {
    const message = `Answer ${answer.id} to task ${answer.taskDefId} is invalid: ${problem}`;
    throw new BadRequestError('invalid_answer', message, { answerId: answer.id, problem });
  }
  return task;
}

/** Returns the ids of the `answers` whose photo has the bytes of another task's. Throws 409 for a missing photo. */
async function findDuplicatePhotoAnswerIds(client, run, member, answers) {
  const photoAnswers = answers.filter((answer) => answer.photoKey);
  const photoKeys = photoAnswers.map((answer) => answer.photoKey);
  const storePhotos = await listPhotos(client, run.storeId, photoKeys);
  // Staff can read the photos of their runs, so attaching someone else's would disclose it to them.
  const photos = storePhotos.filter((photo) => isManagerRole(member.role) || photo.byUserId === member.userId);
  const hashesByKey = new Map(photos.map((photo) => [photo.id, photo.sha256]));
  const missingKeys = photoKeys.filter((photoKey) => !hashesByKey.has(photoKey));
  if (missingKeys.length > 0) {
    const message = `photoKey ${missingKeys[0]} has not been uploaded to the run's store by the caller`;
    throw new ConflictError('photo_missing', message, { photoKeys: missingKeys });
  }

  const usesByHash = new Map(photos.map((photo) => [photo.sha256, new Set(photo.uses)]));
  const duplicateIds = new Set();
  for (const answer of photoAnswers) {
    const uses = usesByHash.get(hashesByKey.get(answer.photoKey));
    uses.add(`${run.id}/${answer.taskDefId}`);
    if (uses.size > 1) duplicateIds.add(answer.id);
  }
  return duplicateIds;
}

/** Validates and flags new `answers` to `run`, and returns the rows to store. */
export async function buildAnswerRows(
  client,
  answers,
  { run, store, templateVersion, member, isConflicting, sentAt, receivedAt },
) {
  const tasks = answers.map((answer) => requireAnsweredTask(templateVersion, answer));
  const duplicatePhotoIds = await findDuplicatePhotoAnswerIds(client, run, member, answers);
  return answers.map((answer, index) => {
    const task = tasks[index];
    const isDuplicatePhoto = duplicatePhotoIds.has(answer.id);
    return {
      task,
      ...answer,
      byUserId: member.userId,
      isConflicting,
      receivedAt,
      distanceM: computeDistanceM(answer, store),
      outOfRange: isOutOfRange(task, answer.value),
      flags: computeAnswerFlags({ answer, task, run, store, sentAt, receivedAt, isDuplicatePhoto }),
    };
  });
}

/** Returns the 409 for a constraint that storing `answers` violated, or else `error` itself. */
export function translateAnswerError(error, answers) {
  if (error.table === 'answers' && error.code === UNIQUE_VIOLATION_SQLSTATE) {
    return new ConflictError('answer_conflict', 'An answer id is already stored under another run');
  }
  if (error.constraint === PHOTO_CONSTRAINT_NAME) {
    const photoKeys = answers.flatMap((answer) => answer.photoKey ?? []);
    return new ConflictError('photo_missing', 'The cleanup job removed a photo during the request', { photoKeys });
  }
  return error;
}
