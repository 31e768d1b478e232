import { MAX_NOTE_LENGTH } from '../validation/index.js';
import { EQUIPMENT_UNIT } from './equipment.js';

// The limits, in °C, that separate tasks about cold food and hot food from other temperatures.
const MAX_COLD_LIMIT = 10;
const MIN_HOT_LIMIT = 60;

/** Lists the keys of the corrective actions that usually follow `value`, which opens an alert on `task`. */
export function listCorrectiveNoteKeys({ evidence, unit, min, max }, value) {
  if (evidence === 'check') return ['fixed', 'cleaned', 'discarded', 'calledMaintenance', 'toldManager'];

  const isTemperature = unit === EQUIPMENT_UNIT;
  const isColdFoodWarm = isTemperature && max !== null && max <= MAX_COLD_LIMIT && value > max;
  const isHotFoodCool = isTemperature && min !== null && min >= MIN_HOT_LIMIT && value < min;
  if (isColdFoodWarm) return ['movedFood', 'adjusted', 'discarded', 'calledMaintenance'];
  if (isHotFoodCool) return ['reheated', 'adjusted', 'discarded', 'calledMaintenance'];
  return ['adjusted', 'discarded', 'calledMaintenance', 'toldManager'];
}

/** Puts `chosenNote`, which is optional, before `typedNote`, unless the result would be too long to store. */
export function joinNotes(chosenNote, typedNote) {
  const note = [chosenNote, typedNote.trim()].filter(Boolean).join('. ');
  return note.length <= MAX_NOTE_LENGTH ? note : typedNote;
}
