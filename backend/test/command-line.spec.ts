import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { clientFor, ok, PASSWORD } from './support/clients';
import { runCommand } from './support/command-line';
import { useApi } from './support/test-api';

// No WEBSITE_KEY: the commands must find the generated one.
const api = useApi({ WEBSITE_KEY: '' });
const run = (line, input?) =>
  runCommand(
    line.split(' '),
    { DATA_DIR: api.dataDir, PORT: new URL(api.url).port },
    input,
  );
const save = (name, text) => {
  writeFileSync(join(api.dataDir, name), text);
  return join(api.dataDir, name);
};
const EVENT =
  '--name Crêtes --start 2027-06-13 --time-zone Europe/Paris --gallery-url https://photos.example.com';

test('an operator sets up a race with no website', async () => {
  expect(
    await run(
      'add-user lea --email lea@example.com --name Léa',
      `${PASSWORD}\n`,
    ),
  ).toMatchObject({ code: 0 });
  expect(await run(`add-event cretes ${EVENT} --organizer lea`)).toMatchObject({
    code: 0,
  });
  const list = save(
    'list.csv',
    'Inscrits\r\nDossard;Courriel\r\n412;a@example.com\r\n87;\r\n',
  );
  expect((await run(`import-runners cretes ${list}`)).stdout).toMatch(
    'Runners: 2, with an email: 1',
  );
  const gpx = save(
    'course.gpx',
    '<gpx><trk><trkseg><trkpt lat="45.9" lon="6.1"/><trkpt lat="45.99" lon="6.1"/></trkseg></trk></gpx>',
  );
  expect(
    (
      await run(
        `import-course cretes ${gpx} --start 2027-06-13T08:00+02:00 --pace 6:30`,
      )
    ).stdout,
  ).toMatch('10.0 km');

  const app = await api.signIn('lea');
  expect(await ok(app.get('/events/cretes'))).toMatchObject({
    name: 'Crêtes',
    role: 'organizer',
    runnerCount: 2,
    visibility: 'unlisted',
  });
  expect((await ok(app.get('/events/cretes/plan'))).courses).toMatchObject([
    { paceMinPerKm: 6.5 },
  ]);
});

test('an import says what it used and left out, and a useless file wipes nothing', async () => {
  await run(`add-event relay ${EVENT} --organizer lea`);
  const key = readFileSync(join(api.dataDir, 'secrets/website-key'), 'utf8');
  const stored = () =>
    ok(clientFor(api.url, key.trim()).get('/website/events/relay/runners'));
  const runners = [
    { bib: 87 },
    { bib: 412, email: 'a@example.com' },
    { bib: 412, email: 'b@example.com' },
  ];
  const list = save(
    'relay.csv',
    'No.,Assigned Bib,Leg1,Leg2\n1,412,a@example.com,b@example.com\n2,,,\n3,87,,',
  );
  expect(
    await run(
      `import-runners relay ${list} --email-column Leg1 --email-column 4`,
    ),
  ).toEqual({
    code: 0,
    stdout:
      'Bibs are from "Assigned Bib" (column 2), and emails from "Leg1" (column 3) and "Leg2" (column 4).\n' +
      'Start list of relay saved. Runners: 2, with an email: 1 (2 emails, as some bibs have several)\n',
    stderr: 'warning: 1 row has no bib. Left out: line 3.\n',
  });
  expect(await stored()).toEqual({ runners });

  const early = save('early.csv', 'No.,Name,Bib\n1,Ana,\n2,Ben,TBD');
  expect(await run(`import-runners relay ${early}`)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('the start list stays as it was'),
  });
  expect(await stored()).toEqual({ runners });
});

test('a fault is one line that names it', async () => {
  const faults = [
    [
      'add-user ben --email ben --name Ben',
      'email must be an email address of at most 254 characters, 64 before the @',
    ],
    [
      `add-event other ${EVENT} --photographer ghost`,
      'members.userId: "ghost" is unknown',
    ],
    [
      `import-runners cretes ${save('bad.csv', 'bib,bib\n1,2')}`,
      '"bib" (column 1) and "bib" (column 2) fit equally well. Choose with --bib-column, by heading or by number.',
    ],
    [
      'import-runners cretes missing.csv',
      "ENOENT: no such file or directory, stat 'missing.csv'",
    ],
  ];
  for (const [line, message] of faults)
    expect(await run(line, 'secret\n')).toEqual({
      code: 1,
      stdout: '',
      stderr: `error: ${message}\n`,
    });
});

test('--help lists the commands', async () => {
  expect((await run('--help')).stdout).toMatch(
    /serve.*add-user.*add-event.*import-runners.*import-course.*backup.*restore/s,
  );
});
