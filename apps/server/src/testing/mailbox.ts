import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. It knows nobody at `unknown.example`. */
export async function startMailbox() {
  const mails: { to: string[]; raw: string }[] = [];
  const faults = { isDown: false };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(faults.isDown ? new Error('Try later') : undefined),
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('@unknown.example') ? new Error('No such user') : undefined),
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const lastMailTo = (address: string) => mails.findLast(({ to }) => to.includes(address))?.raw;
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    faults,
    lastMailTo,
    lastCodeFor: (address: string) => /^\d{6}(?=\r$)/m.exec(lastMailTo(address) ?? '')?.[0],
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
