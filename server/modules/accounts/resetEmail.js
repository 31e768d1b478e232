const EMAIL_BUILDERS = {
  'pt-BR': ({ code, validMinuteCount }) => ({
    subject: 'Código para redefinir sua senha do Prumo',
    text: `Informe este código no Prumo para criar uma nova senha:\n\n${code}\n\nEle vale por ${validMinuteCount} minutos e só pode ser usado uma vez. Se você não fez este pedido, ignore este e-mail: sua senha continua a mesma.`,
  }),
  en: ({ code, validMinuteCount }) => ({
    subject: 'Code to reset your Prumo password',
    text: `Enter this code in Prumo to choose a new password:\n\n${code}\n\nIt is valid for ${validMinuteCount} minutes and works once. If you did not ask for it, ignore this e-mail: your password stays the same.`,
  }),
};

export function buildResetEmail(locale, values) {
  return EMAIL_BUILDERS[locale](values);
}
