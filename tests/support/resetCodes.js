/** Lists the codes in the password reset e-mails among `sentEmails` that went to `email`, oldest first. */
export function listResetCodes(sentEmails, email) {
  return sentEmails
    .filter(({ to, subject }) => to === email && /senha|password/.test(subject))
    .map(({ text }) => text.match(/^\w{10}$/m)[0]);
}
