export function createFakeMailer() {
  const sentEmails = [];
  return {
    sentEmails,
    async sendEmail(email) {
      sentEmails.push(email);
    },
  };
}
