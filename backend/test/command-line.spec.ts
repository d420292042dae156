import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ok, PASSWORD } from './support/clients';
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

test('a fault is one line that names it', async () => {
  const faults = [
    ['add-user ben --email ben --name Ben', 'email must be an email address'],
    [
      `add-event other ${EVENT} --photographer ghost`,
      'members.userId: "ghost" is unknown',
    ],
    [
      `import-runners cretes ${save('bad.csv', 'bib\n1\ntwo')}`,
      'Row 3: bib "two" is not a whole number',
    ],
    [
      'import-runners cretes missing.csv',
      "ENOENT: no such file or directory, open 'missing.csv'",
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
