import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  attachEquipment,
  buildEquipmentList,
  createEquipmentFormSchema,
  expandTasks,
  STARTER_TEMPLATES,
} from '@prumo/domain/checklists';

const FRIDGE_TASK = {
  id: 'fridge',
  title: 'Geladeira',
  min: 0,
  max: 5,
  equipmentKind: 'fridge',
  usesEquipmentLimits: true,
};
const CHECK_TASK = { id: 'check', title: 'Gás conferido' };

const buildFridge = (name, fields) => ({ id: name, name, kind: 'fridge', min: 1, max: 3, ...fields });
const listTitles = (tasks) => tasks.map((task) => task.title);
const listLimits = (tasks) => tasks.map(({ min, max }) => [min, max]);

test('expandTasks repeats a task for the equipment of its kind, in order of name', () => {
  const equipmentList = [
    buildFridge('Geladeira 10'),
    buildFridge('Baú', { kind: 'freezer' }),
    buildFridge('Geladeira 2'),
  ];

  const tasks = expandTasks([FRIDGE_TASK, CHECK_TASK], equipmentList);

  assert.deepEqual(listTitles(tasks), ['Geladeira 2', 'Geladeira 10', 'Gás conferido']);
});

test("expandTasks keeps the task's title when the equipment's name does not contain it", () => {
  assert.deepEqual(listTitles(expandTasks([FRIDGE_TASK], [buildFridge('Carnes')])), ['Carnes · Geladeira']);
});

test("expandTasks replaces both limits with the equipment's, also one that is null", () => {
  assert.deepEqual(listLimits(expandTasks([FRIDGE_TASK], [buildFridge('A', { min: null })])), [[null, 3]]);
});

test("expandTasks keeps the task's limits for equipment that has none", () => {
  assert.deepEqual(listLimits(expandTasks([FRIDGE_TASK], [buildFridge('A', { min: null, max: null })])), [[0, 5]]);
});

test("expandTasks keeps the task's limits without usesEquipmentLimits", () => {
  const tasks = expandTasks([{ ...FRIDGE_TASK, usesEquipmentLimits: false }], [buildFridge('A')]);

  assert.deepEqual(listLimits(tasks), [[0, 5]]);
});

test('expandTasks gives a task the same id after its equipment is renamed', () => {
  const [task] = expandTasks([FRIDGE_TASK], [buildFridge('A')]);
  const [renamedTask] = expandTasks([FRIDGE_TASK], [buildFridge('A', { name: 'B' })]);

  assert.equal(renamedTask.id, task.id);
});

test('expandTasks leaves expanded tasks unchanged', () => {
  const equipmentList = [buildFridge('A'), buildFridge('B')];
  const tasks = expandTasks([FRIDGE_TASK], equipmentList);

  assert.equal(expandTasks(tasks, equipmentList), tasks);
});

test('a task is omitted when all equipment of its kind is out of service', () => {
  const equipmentList = buildEquipmentList([buildFridge('A', { isInService: false })]);

  assert.deepEqual(listTitles(expandTasks([FRIDGE_TASK, CHECK_TASK], equipmentList)), ['Gás conferido']);
});

test('a store without registered equipment is asked each task once, and can skip it', () => {
  const tasks = expandTasks([FRIDGE_TASK, CHECK_TASK], buildEquipmentList([]));

  assert.deepEqual(tasks, [{ ...FRIDGE_TASK, allowSkip: true }, CHECK_TASK]);
});

test('expandTasks never leaves a run without tasks', () => {
  assert.deepEqual(expandTasks([FRIDGE_TASK], []), [{ ...FRIDGE_TASK, allowSkip: true }]);
});

test('attachEquipment ignores the current equipment once the run has started', () => {
  const run = { tasks: [FRIDGE_TASK], startedAt: '2026-03-02T10:00:00.000Z', equipment: [buildFridge('Geladeira 1')] };

  assert.deepEqual(listTitles(attachEquipment(run, [buildFridge('Geladeira 2')]).tasks), ['Geladeira 1']);
});

test('the equipment form rejects a name that differs from another only in case and accents', () => {
  const { error } = createEquipmentFormSchema(['Câmara fria']).safeParse({ name: ' camara FRIA', kind: 'fridge' });

  assert.equal(error.issues[0].params.reason, 'equipment_name_taken');
});

test('every starter template asks for a fridge or freezer reading per piece of equipment', () => {
  const tasks = STARTER_TEMPLATES.flatMap((template) => template.tasks).filter(
    ({ evidence, title }) => evidence === 'number' && /geladeira|freezer/i.test(title),
  );

  assert.deepEqual(
    tasks.map((task) => task.equipmentKind),
    ['fridge', 'freezer', 'fridge', 'freezer'],
  );
});
