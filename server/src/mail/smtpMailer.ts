import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';

/** A user waits on the sign-in screen, and Nodemailer's default timeouts last minutes. */
const SMTP_TIMEOUT_MS = 10_000;

interface SmtpMailer extends Mailer {
  /** Connects and authenticates, without sending a message. */
  verifyConnection(): Promise<unknown>;
}

export function createSmtpMailer(smtpUrl: string, from: string): SmtpMailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    verifyConnection: () => transport.verify(),
    async sendMail(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
