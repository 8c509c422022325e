import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { createMailbox } from '../../../dev/mailbox';

const PASSWORD = 'p@ss/word';

/** A real mail server that wants STARTTLS and a password, and fills a mailbox. */
export async function startSmtp() {
  const mailbox = createMailbox();
  const smtp = { mailbox, url: '', isUp: true };
  const server = new SMTPServer({
    logger: false,
    disableReverseLookup: true,
    onConnect: (_session, accept) => accept(smtp.isUp ? undefined : new Error('Shutting down')),
    onAuth: ({ username, password }, _session, answer) =>
      answer(password === PASSWORD ? null : new Error('Wrong password'), { user: username }),
    onRcptTo: ({ address }, _session, accept) =>
      accept(address.startsWith('nobody@') ? new Error(`No mailbox ${address}`) : undefined),
    async onData(stream, _session, done) {
      const { to, from, subject, text } = await PostalMime.parse(await buffer(stream));
      await mailbox.send({ to: to[0].address, from: from.address, subject, text });
      done();
    },
  });
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  smtp.url = `smtp://town:${encodeURIComponent(PASSWORD)}@127.0.0.1:${server.server.address().port}`;
  return smtp;
}
