import { simpleParser } from 'mailparser';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { launchApi } from './support/api-process';
import { ok } from './support/clients';
import { count } from './support/count';
import { eventually } from './support/eventually';
import { startMailServer } from './support/mail-server';
import { startReceiver } from './support/receiver';
import { PACK } from './support/request-api';
import { startApi, useApi } from './support/test-api';

let serial = 0;

/** A new runner asks, and is answered. Returns their address. */
async function answer(
  api,
  { app, eventId, photoId },
  action = 'approve',
  fields = {},
) {
  const email = `runner${++serial}@example.com`;
  const id = await api.website.request(eventId, photoId, { email, ...fields });
  await ok(app.post(`/requests/${id}/${action}`));
  return email;
}

describe('through SMTP', () => {
  const env = {
    MAIL_FROM: 'Photos de course <photos@example.com>',
    LOG_LEVEL: 'silent',
  };
  let smtp;
  beforeAll(async () => {
    smtp = await startMailServer();
    Object.assign(env, {
      SMTP_URL: `${smtp.url}?greetingTimeout=2000&socketTimeout=2000`,
    });
  });
  const api = useApi(env);
  afterAll(() => smtp.stop());

  const takenFor = (email) =>
    smtp.taken.filter(({ recipients }) => recipients.includes(email));
  const mailTo = (email) =>
    eventually(() => {
      expect(takenFor(email)).toHaveLength(1);
      return takenFor(email)[0];
    });
  const jobBecomes = (email, condition) =>
    eventually(async () =>
      expect(
        await count(
          api,
          `pgboss.job where data ->> 'to' = '${email}' and ${condition}`,
        ),
      ).toBe(1),
    );

  test('the runner is told the outcome, with a link to the gallery', async () => {
    const race = await api.race();
    await api.website.order(race.eventId, [race.photoId], PACK);
    const approved = await mailTo(
      await answer(api, race, 'approve', { kind: 'add_to_pack' }),
    );
    expect(approved.from.value).toEqual([
      { name: 'Photos de course', address: 'photos@example.com' },
    ]);
    expect(approved.subject).toBe(
      'Your photo request was approved: Trail des Crêtes',
    );
    expect(approved.text).toContain(
      'Photo 1 of Trail des Crêtes has been added to your pack (bib 412).',
    );
    expect(approved.text).toContain('https://photos.example.com/trail');
    const rejected = await mailTo(
      await answer(api, race, 'reject', { locale: 'fr' }),
    );
    expect(rejected.subject).toBe(
      'Votre demande de photo est refusée\u00a0: Trail des Crêtes',
    );
    expect(rejected.text).toContain('pas pu ajouter la photo 1');
  });

  test("its language is the request's, else the start list's, else that of whoever decided", async () => {
    const race = await api.race();
    await ok(
      api.website.put(`/website/events/${race.eventId}/runners`, {
        runners: [{ bib: 412, locale: 'fr' }],
      }),
    );
    const greeting = async (fields) =>
      (await mailTo(await answer(api, race, 'approve', fields))).text.split(
        ',',
      )[0];
    expect(await greeting({ locale: 'en' })).toBe('Hello');
    expect(await greeting({})).toBe('Bonjour');
    expect(await greeting({ bib: 7 })).toBe('Hello');
    await api.website.user({ id: race.userId, locale: 'fr' });
    race.app = await api.signIn(race.userId);
    expect(await greeting({ bib: 7 })).toBe('Bonjour');
  });

  test('in a relay, its language is that of the runner who asked', async () => {
    const race = await api.race();
    await ok(
      api.website.put(`/website/events/${race.eventId}/runners`, {
        runners: [
          { bib: 412, email: 'ann@example.com', locale: 'en' },
          { bib: 412, email: 'zoe@example.com', locale: 'fr' },
        ],
      }),
    );
    const textTo = async (email) => {
      await answer(api, race, 'approve', { email });
      return (await mailTo(email)).text;
    };
    expect(await textTo('zoe@example.com')).toMatch(/^Bonjour/);
    expect(await textTo('ann@example.com')).toMatch(/^Hello/);
  });

  test("a race's name stays text, in the headers and in the body", async () => {
    const name = 'Run\r\nBcc: other@example.com\r\n.\r\n<b>5 & 10 km</b>';
    const email = await answer(api, await api.race({ name }));
    const mail = await mailTo(email);
    expect([mail.recipients, mail.bcc, mail.html]).toEqual([
      [email],
      undefined,
      false,
    ]);
    expect(mail.subject).toContain(
      'Run Bcc: other@example.com . <b>5 & 10 km</b>',
    );
    expect(mail.text).toContain(name.replaceAll('\r', ''));
  });

  test('with the server down, the decision stands and the mail goes once it is back', async () => {
    await smtp.stop();
    const email = await answer(api, await api.race());
    await jobBecomes(email, `state = 'retry'`);
    await smtp.restart();
    expect((await mailTo(email)).subject).toContain('approved');
  });

  test.each(['silent', 'stalling', 'busy', 'refusing the login'])(
    'a server that is %s is tried again',
    async (mode) => {
      smtp.mode = mode;
      const email = await answer(api, await api.race());
      await jobBecomes(email, `state = 'retry'`);
      smtp.mode = 'up';
      expect((await mailTo(email)).subject).toContain('approved');
    },
  );

  test('a permanent refusal is not tried again', async () => {
    smtp.mode = 'no such user';
    const email = await answer(api, await api.race());
    await jobBecomes(email, `state = 'completed'`);
    smtp.mode = 'up';
    expect(takenFor(email)).toEqual([]);
  });

  test('the API does not start with a server but no sender', () =>
    expect(startApi({ SMTP_URL: smtp.url, MAIL_FROM: '' })).rejects.toThrow(
      'SMTP_URL needs a MAIL_FROM',
    ));
});

test.each([
  [[], ['SMTP_URL and MAIL_FROM', 'WEBHOOK_URL', 'Runners are not told']],
  [['mail'], ['WEBHOOK_URL']],
  [['website'], ['SMTP_URL and MAIL_FROM']],
  [['mail', 'website'], []],
])(
  'a decision that goes out by %j says so, and the start-up log names what is missing',
  async (notices, advice) => {
    const [smtp, website] = [await startMailServer(), await startReceiver()];
    const api = await launchApi({
      LOG_LEVEL: 'info',
      ...(notices.includes('mail') && {
        SMTP_URL: smtp.url,
        MAIL_FROM: 'photos@example.com',
      }),
      ...(notices.includes('website') && website.env),
    });
    try {
      const { app, eventId, photoId } = await api.race();
      const id = await api.website.request(eventId, photoId);
      expect((await ok(app.post(`/requests/${id}/reject`))).notices).toEqual(
        notices,
      );
      await eventually(() =>
        expect([smtp.taken.length, website.taken.length]).toEqual(
          ['mail', 'website'].map((way) => Number(notices.includes(way))),
        ),
      );
      expect(
        [
          'SMTP_URL and MAIL_FROM',
          'WEBHOOK_URL',
          'Runners are not told',
        ].filter((words) => api.output().includes(words)),
      ).toEqual(advice);
    } finally {
      await api.stop();
      await smtp.stop();
      website.stop();
    }
  },
);

test('without SMTP, mail is written under DATA_DIR, and the start-up log says so', async () => {
  const api = await launchApi({ LOG_LEVEL: 'info' });
  try {
    const folder = join(api.env.DATA_DIR, 'mail');
    const email = await answer(api, await api.race());
    const file = await eventually(() =>
      readFileSync(
        join(
          folder,
          readdirSync(folder).find((name) => name.endsWith('.eml')),
        ),
      ),
    );
    expect((await simpleParser(file)).to.text).toBe(email);
    expect(api.output()).toContain('SMTP_URL is not set: mail is written to');
    expect(api.output()).not.toContain(email);
  } finally {
    await api.stop();
  }
});
