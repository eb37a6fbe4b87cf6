// A real SMTP server on loopback that keeps messages in memory and delivers none.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { SIGN_IN_CODE_LENGTH } from '@loafbook/core/team/accounts';
import type { Mail } from '@loafbook/server/mail/mailer';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';
const SIGN_IN_CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export interface MailCatcher {
  smtpUrl: string;
  /** Oldest first. A message is listed before its sender is told that it was accepted. */
  messages: Mail[];
  /** Returns the code in the latest message to `email`. */
  findSignInCode(email: string): string | undefined;
  close(): Promise<void>;
}

/** Listens on a free port. */
export async function startMailCatcher(onMail?: (mail: Mail) => void): Promise<MailCatcher> {
  const messages: Mail[] = [];

  async function storeMessage(stream: NodeJS.ReadableStream, recipients: string[]): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    for (const to of recipients) {
      const mail = { to, subject, text };
      messages.push(mail);
      onMail?.(mail);
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      storeMessage(stream, recipients).then(() => callback(), callback);
    },
  });
  // A sender that disconnects mid-message raises an 'error' event, which must not end the process.
  smtpServer.on('error', (error) => console.warn(`Mail catcher: ${error.message}`));
  const listener = smtpServer.listen(0, HOST);
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://${HOST}:${(listener.address() as AddressInfo).port}`,
    messages,
    findSignInCode(email) {
      const message = messages.findLast(({ to }) => to === email.trim().toLowerCase());
      return message?.subject.match(SIGN_IN_CODE_PATTERN)?.[0];
    },
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
