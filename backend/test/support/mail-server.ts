import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

const refusal = (responseCode) =>
  Object.assign(new Error('No'), { responseCode });

/** A real SMTP server with a login. `taken` holds what it accepted, parsed. */
export async function startMailServer() {
  const state = {
    mode: 'up' as
      | 'up'
      | 'silent'
      | 'stalling'
      | 'busy'
      | 'no such user'
      | 'refusing the login',
    taken: [],
    /** How many it has read and left unanswered. */
    stalled: 0,
  };
  let server;
  const listen = async (port) => {
    server = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
      disableReverseLookup: true,
      closeTimeout: 1,
      onConnect: (_, greet) => state.mode !== 'silent' && greet(),
      onAuth: ({ username, password }, _, done) =>
        password === 'p@ss' && state.mode !== 'refusing the login'
          ? done(null, { user: username })
          : done(refusal(535)),
      onRcptTo(_address, _session, done) {
        const code = { busy: 451, 'no such user': 550 }[state.mode];
        done(code && refusal(code));
      },
      async onData(stream, { envelope }, done) {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        const stalling = state.mode === 'stalling';
        const mail = await simpleParser(stream);
        if (stalling) return void state.stalled++;
        state.taken.push({ ...mail, recipients });
        done();
      },
    });
    // A client that gives up resets its connection.
    server.on('error', () => undefined);
    await once(server.listen(port, '127.0.0.1'), 'listening');
    return server.server.address().port;
  };
  const port = await listen(0);
  return Object.assign(state, {
    url: `smtp://shop:p%40ss@127.0.0.1:${port}`,
    stop: () => new Promise((resolve) => server.close(resolve)),
    restart: () => listen(port),
  });
}
