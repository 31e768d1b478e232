import { formatInstant } from '@prumo/domain/time';

const MAX_LINE_COUNT = 50;

const TEXTS = {
  'pt-BR': {
    subjects: { action_escalated: 'Ações corretivas precisam de atenção', document_expiry: 'Documentos a renovar' },
    variants: {
      action_overdue: (date) => `o prazo era ${date}`,
      action_unassigned: () => 'sem responsável',
      document_expiring: (date) => `vence em ${date}`,
      document_expired: (date) => `venceu em ${date}`,
    },
    describeOmission: (count) => `e mais ${count}`,
    footer: 'Abra o Prumo para ver os detalhes.',
    dateFormat: 'DD/MM/YYYY',
  },
  en: {
    subjects: { action_escalated: 'Corrective actions need attention', document_expiry: 'Documents to renew' },
    variants: {
      action_overdue: (date) => `was due on ${date}`,
      action_unassigned: () => 'nobody is assigned',
      document_expiring: (date) => `expires on ${date}`,
      document_expired: (date) => `expired on ${date}`,
    },
    describeOmission: (count) => `and ${count} more`,
    footer: 'Open Prumo to see the details.',
    dateFormat: 'YYYY-MM-DD',
  },
};

/** Builds one e-mail for the `notices` of `type`, each `{storeName, data}`. */
export function buildDeadlineEmail(locale, type, notices) {
  const texts = TEXTS[locale];
  const lines = notices.slice(0, MAX_LINE_COUNT).map(({ storeName, data: { variant, title, dueDate } }) => {
    const dateText = dueDate && formatInstant(`${dueDate}T00:00:00Z`, 'UTC', texts.dateFormat);
    return `${storeName} · ${title}: ${texts.variants[variant](dateText)}`;
  });
  if (notices.length > lines.length) lines.push(texts.describeOmission(notices.length - lines.length));
  return { subject: texts.subjects[type], text: `${lines.join('\n')}\n\n${texts.footer}` };
}
