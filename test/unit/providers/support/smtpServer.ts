import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** Starts a loopback SMTP server that records each message. `handlers` replace its default ones. */
export async function startSmtpServer(handlers = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, done) => done(null, { user: `${username}:${password}` }),
    async onData(stream, { user, envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({
        credentials: user,
        sender: envelope.mailFrom.address,
        recipients,
        source: await text(stream),
      });
      done();
    },
    ...handlers,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://mailer:p%40ss@127.0.0.1:${listener.address().port}`,
    messages,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
