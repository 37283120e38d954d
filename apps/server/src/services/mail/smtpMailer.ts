import { createTransport } from 'nodemailer';
import { isLoopbackUrl } from '../../loopback';
import type { Mailer } from './Mailer';

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    // A local relay offers STARTTLS with a certificate that cannot be valid for a loopback address.
    ...(isLoopbackUrl(smtpUrl) && { tls: { rejectUnauthorized: false } }),
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from });
    },
  };
}
