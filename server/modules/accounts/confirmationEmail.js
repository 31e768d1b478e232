// The recipient may be a stranger, so the message holds no text that a user chose.
const EMAIL_BUILDERS = {
  'pt-BR': ({ code, validHourCount }) => ({
    subject: 'Código para confirmar seu e-mail no Prumo',
    text: `Informe este código no Prumo para confirmar seu e-mail:\n\n${code}\n\nEle vale por ${validHourCount} horas. Não o passe a ninguém. Se você não fez este pedido, ignore este e-mail.`,
  }),
  en: ({ code, validHourCount }) => ({
    subject: 'Code to confirm your e-mail on Prumo',
    text: `Enter this code in Prumo to confirm your e-mail:\n\n${code}\n\nIt is valid for ${validHourCount} hours. Do not give it to anyone. If you did not ask for it, ignore this e-mail.`,
  }),
};

export function buildConfirmationEmail(locale, values) {
  return EMAIL_BUILDERS[locale](values);
}
