/** Lists the `data` of the notifications of `type` that `person` has. */
export async function listNotificationData(person, type) {
  const { items } = await person.get('/notifications');
  return items.filter((notification) => notification.type === type).map((notification) => notification.data);
}

/** Lists the texts of the e-mails sent to `person` whose subject matches `subjectPattern`. */
export function listEmailTexts({ mailer }, person, subjectPattern) {
  return mailer.sentEmails
    .filter(({ to, subject }) => to === person.user.email && subjectPattern.test(subject))
    .map((email) => email.text);
}
