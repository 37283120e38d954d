import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A loopback SMTP server that keeps the source of each message. */
export async function startSmtpServer({ hasSelfSignedCertificate = false } = {}) {
  const messages: string[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: hasSelfSignedCertificate ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, done) {
      messages.push(await text(stream));
      done();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
