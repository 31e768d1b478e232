import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  copyTasks,
  expandTasks,
  findNextTask,
  isAnsweredBeforeDelay,
  isTaskOpen,
  removeTask,
  STARTER_TEMPLATES,
  tasksSchema,
  templateFieldsSchema,
} from '@prumo/domain/checklists';

const START_TASK = { id: 'start', order: 0, title: 'Início', evidence: 'number' };
const END_TASK = { id: 'end', order: 1, title: 'Fim', evidence: 'number', afterTaskId: 'start', delayMinutes: 120 };
const LABEL_TASK = { id: 'label', order: 2, title: 'Etiqueta', evidence: 'check' };

const toInstant = (time) => `2026-03-02T${time}:00.000Z`;
const buildAnswer = (task, time, fields) => ({ taskDefId: task.id, task, answeredAt: toInstant(time), ...fields });
const buildRun = (...answers) => ({ tasks: [START_TASK, END_TASK, LABEL_TASK], answers });

test('a delayed task opens delayMinutes after the answer to its prerequisite', () => {
  const run = buildRun(buildAnswer(START_TASK, '10:00'));

  assert.equal(isTaskOpen(END_TASK, run, toInstant('11:59')), false);
  assert.equal(isTaskOpen(END_TASK, run, toInstant('12:00')), true);
});

test('a delayed task is closed while its prerequisite is unanswered', () => {
  assert.equal(isTaskOpen(END_TASK, buildRun(), toInstant('23:00')), false);
});

test('a delayed task is open when its prerequisite was skipped', () => {
  const run = buildRun(buildAnswer(START_TASK, '10:00', { isSkipped: true }));

  assert.equal(isTaskOpen(END_TASK, run, toInstant('10:00')), true);
});

test('each piece of equipment has its own delay', () => {
  const tasks = expandTasks(
    [START_TASK, END_TASK].map((task) => ({ ...task, equipmentKind: 'fridge' })),
    ['A', 'B'].map((name) => ({ id: name, name, kind: 'fridge' })),
  );
  const run = { tasks, answers: [buildAnswer(tasks[0], '10:00'), buildAnswer(tasks[1], '11:00')] };

  assert.equal(isTaskOpen(tasks[2], run, toInstant('12:00')), true);
  assert.equal(isTaskOpen(tasks[3], run, toInstant('12:00')), false);
});

test('findNextTask returns an open task before one that waits', () => {
  const run = buildRun(buildAnswer(START_TASK, '10:00'));

  assert.equal(findNextTask(run, toInstant('10:00'), START_TASK), LABEL_TASK);
});

test('findNextTask returns a task that waits when no other is left', () => {
  const run = buildRun(buildAnswer(START_TASK, '10:00'), buildAnswer(LABEL_TASK, '10:01'));

  assert.equal(findNextTask(run, toInstant('10:01')), END_TASK);
});

test('an answer that precedes its prerequisite is before the delay', () => {
  const answers = [buildAnswer(END_TASK, '09:00'), buildAnswer(START_TASK, '10:00')];

  assert.equal(isAnsweredBeforeDelay(answers[0], answers), true);
});

test('a later correction of the prerequisite does not put an answer before the delay', () => {
  const answers = [buildAnswer(START_TASK, '10:00'), buildAnswer(END_TASK, '12:00'), buildAnswer(START_TASK, '12:01')];

  assert.equal(isAnsweredBeforeDelay(answers[1], answers), false);
});

test('tasksSchema rejects a delay that counts from a later task', () => {
  const { error } = tasksSchema.safeParse(copyTasks([END_TASK, START_TASK], randomUUID));

  assert.equal(error.issues[0].params.reason, 'delay_out_of_order');
});

test('copyTasks makes a delay count from the copy of its prerequisite', () => {
  const [startTask, endTask] = copyTasks([START_TASK, END_TASK], randomUUID);

  assert.equal(endTask.afterTaskId, startTask.id);
});

test('removeTask removes the delays that counted from the task', () => {
  assert.deepEqual(removeTask([START_TASK, END_TASK], 'start'), [
    { ...END_TASK, afterTaskId: null, delayMinutes: null },
  ]);
});

for (const starter of STARTER_TEMPLATES) {
  test(`a copy of the starter template ${starter.name} is valid`, () => {
    const { error } = templateFieldsSchema.safeParse({ ...starter, tasks: copyTasks(starter.tasks, randomUUID) });

    assert.equal(error, undefined);
  });
}
