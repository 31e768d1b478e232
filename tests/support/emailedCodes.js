/** Lists the codes in those of `sentEmails` that went to `email` and match `subjectPattern`, oldest first. */
function listCodes(sentEmails, email, subjectPattern) {
  return sentEmails
    .filter(({ to, subject }) => to === email && subjectPattern.test(subject))
    .map(({ text }) => text.match(/^\w{10}$/m)[0]);
}

export const listResetCodes = (sentEmails, email) => listCodes(sentEmails, email, /senha|password/);
export const listConfirmationCodes = (sentEmails, email) => listCodes(sentEmails, email, /confirm/);
