import { formatInstant } from '@prumo/domain/time';

const TEXTS = {
  'pt-BR': {
    subject: 'Alerta',
    nonConforming: 'não conforme',
    min: 'mínimo',
    max: 'máximo',
    note: 'Ação corretiva',
    replaced: 'Resposta substituída',
    footer: 'Abra o Prumo para ver os detalhes e resolver o alerta.',
    timeFormat: 'DD/MM/YYYY HH:mm',
  },
  en: {
    subject: 'Alert',
    nonConforming: 'does not conform',
    min: 'minimum',
    max: 'maximum',
    note: 'Corrective action',
    replaced: 'Replaced answer',
    footer: 'Open Prumo to see the details and resolve the alert.',
    timeFormat: 'YYYY-MM-DD HH:mm',
  },
};

function describeReading(locale, { task, value }) {
  const formatReading = (reading) => [reading.toLocaleString(locale), task.unit].filter(Boolean).join(' ');
  const limits = ['min', 'max']
    .filter((limit) => task[limit] !== null)
    .map((limit) => `${TEXTS[locale][limit]} ${formatReading(task[limit])}`);
  return `${formatReading(value)} (${limits.join(', ')})`;
}

/** Builds the alert e-mail. It omits the author, whose name must not outlive their account in a queued message. */
export function buildAlertEmail(locale, { runName, store, answers }) {
  const texts = TEXTS[locale];
  const paragraphs = answers.map((answer) =>
    [
      `${answer.task.title}: ${answer.outOfRange ? describeReading(locale, answer) : texts.nonConforming}`,
      formatInstant(answer.answeredAt, store.timezone, texts.timeFormat),
      answer.isReplaced && texts.replaced,
      answer.note && `${texts.note}: ${answer.note}`,
    ]
      .filter(Boolean)
      .join('\n'),
  );
  return { subject: `${texts.subject}: ${store.name} · ${runName}`, text: [...paragraphs, texts.footer].join('\n\n') };
}
