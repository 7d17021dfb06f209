import { Refusal } from '@scenic/core/api/errors';
import type { Language } from '@scenic/core/profile/settings';
import { createTransport } from 'nodemailer';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { signInMail } from './signInMail';

export interface CodeSender {
  delivery: 'email' | 'terminal';
  send(email: string, code: string, language: Language): Promise<void>;
}

/** Under the 10 s after which the app gives up, so that it hears the cause. */
const TIMEOUT_MS = 8000;

const terminalSender: CodeSender = {
  delivery: 'terminal',
  send: async (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
};

export function createCodeSender({ SMTP_URL: url, SCENIC_MAIL_FROM: from }: Settings, log: Log): CodeSender {
  if (!url) return terminalSender;
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    delivery: 'email',
    async send(email, code, language) {
      try {
        await transport.sendMail({ from, to: { name: '', address: email }, ...signInMail(code, language) });
      } catch (err) {
        log.warn({ err }, 'A sign-in code was not sent');
        // The reply must not tell which addresses exist.
        if ((err as { command?: string }).command === 'RCPT TO') return;
        throw new Refusal('MAIL_UNAVAILABLE', 'The mail server does not take the code. Try again shortly.');
      }
    },
  };
}
