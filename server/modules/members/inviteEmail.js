const EMAIL_BUILDERS = {
  'pt-BR': ({ companyName, code, validDayCount }) => ({
    subject: `Convite para ${companyName} no Prumo`,
    text: `Você recebeu um convite para a equipe de ${companyName}.\n\nAbra o Prumo, crie sua conta e informe este código:\n\n${code}\n\nEle vale por ${validDayCount} dias e só pode ser usado uma vez.`,
  }),
  en: ({ companyName, code, validDayCount }) => ({
    subject: `Invitation to ${companyName} on Prumo`,
    text: `You have been invited to the ${companyName} team.\n\nOpen Prumo, create your account and enter this code:\n\n${code}\n\nIt is valid for ${validDayCount} days and works once.`,
  }),
};

export function buildInviteEmail(locale, values) {
  return EMAIL_BUILDERS[locale](values);
}
