/** Tells whether the reading `value` is outside the task's inclusive limits. */
export function isOutOfRange({ min, max }, value) {
  return typeof value === 'number' && ((min != null && value < min) || (max != null && value > max));
}

/** Tells whether `value` opens an alert: an out-of-range reading, or a checkbox that does not conform. */
export function isAlertValue(task, value) {
  return value === false || isOutOfRange(task, value);
}

export function isPhotoRequired(task) {
  return task.evidence === 'photo' || task.requirePhoto;
}

const VALUE_TYPES = { number: 'number', check: 'boolean' };

/** Returns why `answer` cannot answer `task`, or null when it can. */
export function findAnswerProblem(task, answer) {
  if (answer.isSkipped) {
    if (!task.allowSkip) return 'skip_not_allowed';
    if (answer.value !== null) return 'value_not_allowed';
    return answer.note ? null : 'reason_required';
  }
  if (task.evidence !== 'photo' && typeof answer.value !== VALUE_TYPES[task.evidence]) return 'value_required';
  return isPhotoRequired(task) && !answer.photoKey ? 'photo_required' : null;
}

/** Returns `answeredAt`, or `receivedAt` when a fast clock dated the answer after its receipt. */
export function getCaptureTime({ answeredAt, receivedAt = answeredAt }) {
  return receivedAt < answeredAt ? receivedAt : answeredAt;
}

/** Returns a Map from task id to the answer that counts: the one captured last, and on a tie the later element. */
export function getLatestAnswers(answers) {
  const answersByTaskId = new Map();
  for (const answer of answers) {
    const latestAnswer = answersByTaskId.get(answer.taskDefId);
    if (!latestAnswer || getCaptureTime(answer) >= getCaptureTime(latestAnswer)) {
      answersByTaskId.set(answer.taskDefId, answer);
    }
  }
  return answersByTaskId;
}

export function listUnansweredTasks(tasks, answers) {
  const answeredTaskIds = new Set(answers.map((answer) => answer.taskDefId));
  return tasks.filter((task) => !answeredTaskIds.has(task.id));
}

/** Splits a run's answers, oldest first, into those that count, the replaced ones and the conflicting ones. */
export function groupAnswers(allAnswers) {
  const acceptedAnswers = allAnswers.filter((answer) => !answer.isConflicting);
  const answers = [...getLatestAnswers(acceptedAnswers).values()];
  return {
    answers,
    previousAnswers: acceptedAnswers.filter((answer) => !answers.includes(answer)),
    conflictingAnswers: allAnswers.filter((answer) => answer.isConflicting),
  };
}
