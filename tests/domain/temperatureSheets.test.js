import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assignInitials, buildTemperatureSheets, getTemperatureColumn } from '@prumo/domain/monitoring';

const PERIOD = { from: '2026-02-27', to: '2026-03-02' };
const TASK = { id: 'task', title: 'Geladeira', evidence: 'number', unit: '°C' };

function buildReading(date, equipmentName, fields) {
  const task = {
    ...TASK,
    id: `${date}/${equipmentName}`,
    equipmentId: equipmentName,
    equipmentName,
    usesEquipmentLimits: true,
  };
  return { date, column: getTemperatureColumn(task), min: 0, max: 4, ...fields };
}

test('a temperature unit is recognized as people type it', () => {
  const units = ['°C', 'ºC', '° c', 'C', 'graus', '°F', '%', 'kg', 'cm', null];

  assert.deepEqual(
    units.filter((unit) => getTemperatureColumn({ ...TASK, unit })),
    ['°C', 'ºC', '° c', 'C', 'graus', '°F'],
  );
});

test("each month's sheet has all of its days in the period, also those without readings", () => {
  const sheets = buildTemperatureSheets([buildReading('2026-02-28', 'A'), buildReading('2026-03-02', 'A')], PERIOD);

  assert.deepEqual(
    sheets.map((sheet) => sheet.dates),
    [
      ['2026-02-27', '2026-02-28'],
      ['2026-03-01', '2026-03-02'],
    ],
  );
});

test('readings of one fridge from different tasks share a column', () => {
  const [{ grids }] = buildTemperatureSheets(
    [buildReading('2026-03-01', 'A'), buildReading('2026-03-02', 'A')],
    PERIOD,
  );

  assert.deepEqual(
    grids.flat().map((column) => column.name),
    ['A'],
  );
});

test('a column lists each pair of limits with its first date', () => {
  const readings = [buildReading('2026-03-01', 'A'), buildReading('2026-03-02', 'A', { max: 5 })];

  const [[column]] = buildTemperatureSheets(readings, PERIOD)[0].grids;

  assert.deepEqual(
    column.limits.map(({ date, max }) => `${date}: ${max}`),
    ['2026-03-01: 4', '2026-03-02: 5'],
  );
});

test('more than eight columns are split evenly', () => {
  const readings = [...'ABCDEFGHI'].map((name) => buildReading('2026-03-01', name));

  assert.deepEqual(
    buildTemperatureSheets(readings, PERIOD)[0].grids.map((columns) => columns.length),
    [5, 4],
  );
});

test('assignInitials numbers the people who share initials', () => {
  const initialsByName = assignInitials(['Ana Souza', 'Érico', 'Alex da Silva', 'Ana Souza']);

  assert.deepEqual(Object.fromEntries(initialsByName), { 'Ana Souza': 'AS1', 'Alex da Silva': 'AS2', Érico: 'É' });
});
