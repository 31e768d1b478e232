// What departs from routine in the demo history, keyed by `<store>/<template>/<days ago>`:
//   isLate            The run is finished after its due time.
//   answerCount       Only this many tasks are answered, and the run is not finished.
//   answers           Fields that replace those of the routine answer, by task index.
//   correction        Fields of a second answer to the first task.
//   resolutionNote    The note with which a manager resolves the run's alert.
//   photoSeed         The picture of every photo in the run, which makes duplicates.
//   clockOffsetMs     How far the device's clock is ahead.
import { HOUR_MS } from '@prumo/domain/time';

const LATE = { isLate: true };
const UNANSWERED = { answerCount: 0 };
const NO_POSITION = { lat: null, lng: null, accuracyM: null };

export const INCIDENTS = {
  // These two leave the staff login something to do at any hour.
  'Centro/Temperaturas da tarde/0': UNANSWERED,
  'Centro/Fechamento da cozinha/0': UNANSWERED,
  'Centro/Temperaturas da tarde/1': {
    answers: { 0: { value: 9, note: 'Porta mal fechada. Passei os frios para a outra geladeira.' } },
    correction: { value: 3.5, note: 'Medi de novo com a porta fechada.' },
  },
  'Centro/Abertura da cozinha/2': { answers: { 2: NO_POSITION } },
  'Centro/Fechamento da cozinha/3': { ...LATE, answers: { 5: { lat: -23.5527, lng: -46.6368 } } },
  'Centro/Temperaturas da manhã/6': {
    answers: { 3: { value: -12.5, note: 'Muito gelo na porta. Raspei e avisei o Marcos.' } },
    resolutionNote: 'Borracha da porta trocada. O freezer voltou a −20 °C e nada descongelou.',
  },
  'Centro/Temperaturas da tarde/9': UNANSWERED,
  'Centro/Abertura da cozinha/11': LATE,
  'Pinheiros/Temperaturas da tarde/4': LATE,
  'Pinheiros/Abertura da cozinha/8': {
    answers: { 6: { value: false, note: 'Dois potes de molho sem etiqueta. Descartei.' } },
    resolutionNote: 'Equipe da noite orientada a etiquetar antes de guardar.',
  },
  'Pinheiros/Temperaturas da manhã/10': { clockOffsetMs: HOUR_MS },
  'Manaus/Temperaturas da manhã/0': { answerCount: 2 },
  'Manaus/Abertura da cozinha/1': {
    answers: { 8: { value: false, note: 'Formigas perto do estoque seco. Limpei e afastei os sacos da parede.' } },
  },
  'Manaus/Temperaturas da tarde/1': UNANSWERED,
  'Manaus/Abertura da cozinha/3': LATE,
  'Manaus/Fechamento da cozinha/4': { photoSeed: 0, answers: { 5: { isMocked: true } } },
  'Manaus/Temperaturas da manhã/5': LATE,
  'Manaus/Fechamento da cozinha/6': { answerCount: 3 },
  'Manaus/Temperaturas da tarde/7': {
    answers: { 4: { value: 52, note: 'Faltou energia. Reaqueci tudo acima de 70 °C.' } },
    resolutionNote: 'Queda de 20 minutos no bairro. Balcão conferido depois, a 66 °C.',
  },
  'Manaus/Temperaturas da manhã/12': UNANSWERED,
};
