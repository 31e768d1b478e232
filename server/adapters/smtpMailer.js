import nodemailer from 'nodemailer';

// nodemailer's defaults, of up to 10 minutes, would keep a job worker on an unresponsive server.
const SMTP_TIMEOUT_MS = 15_000;

export function createSmtpMailer(smtpUrl, mailFrom) {
  const url = new URL(smtpUrl);
  for (const optionName of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(optionName, SMTP_TIMEOUT_MS);
  }
  const transport = nodemailer.createTransport(url.href);
  return {
    async sendEmail({ to, subject, text }) {
      await transport.sendMail({ from: mailFrom, to, subject, text });
    },
  };
}
