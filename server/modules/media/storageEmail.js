const TEXTS = {
  'pt-BR': {
    subject: 'Armazenamento cheio',
    buildText: (size) =>
      `Sua empresa atingiu o limite de ${size} para fotos e arquivos no Prumo.\n\n` +
      'Novas fotos e suas respostas ficam guardadas nos celulares. Até serem enviadas, esses checklists e seus ' +
      'alertas não aparecem para os gerentes. Não desinstale o aplicativo.\n\n' +
      'Peça mais espaço a quem administra o seu servidor do Prumo. O envio recomeça sozinho.',
  },
  en: {
    subject: 'Storage is full',
    buildText: (size) =>
      `Your company has reached its limit of ${size} for photos and files in Prumo.\n\n` +
      'New photos and their answers are kept on the phones. Until they are sent, managers do not see those ' +
      'checklists or their alerts. Do not uninstall the app.\n\n' +
      'Ask whoever runs your Prumo server for more space. Sending resumes by itself.',
  },
};

export function buildStorageFullEmail(locale, { companyName, maxBytes }) {
  const { subject, buildText } = TEXTS[locale];
  return { subject: `${subject}: ${companyName}`, text: buildText(`${(maxBytes / 1e6).toLocaleString(locale)} MB`) };
}
