import { emailCodeRequestSchema } from '@platesift/domain/contracts/account';
import { ApiError } from '../src/http/ApiError';
import type { App } from '../src/http/App';
import type { Mailer, MailMessage } from '../src/services/mail/Mailer';

export interface FakeMailer extends Mailer {
  getLastCode(email: string): string;
}

/** Records the last sign-in code for each address, and sends nothing. */
export function createFakeMailer(onMessage?: (message: MailMessage) => void): FakeMailer {
  const subjectByEmail = new Map<string, string>();
  return {
    async sendMail(message) {
      subjectByEmail.set(message.to, message.subject);
      onMessage?.(message);
    },
    getLastCode(email) {
      const code = subjectByEmail.get(email)?.match(/\d+/)?.[0];
      if (!code) throw new ApiError('not_found', `No code was sent to email ${email}`);
      return code;
    },
  };
}

export function registerLastCodeRoute(app: App, mailer: FakeMailer): void {
  app.get(
    '/dev/last-code',
    { schema: { hide: true, querystring: emailCodeRequestSchema } },
    ({ query }) => ({ code: mailer.getLastCode(query.email) }),
  );
}
