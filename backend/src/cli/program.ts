import { LOCALES, VISIBILITIES } from '@event-photo-sales/contract';
import { Command, Option } from 'commander';
import { version } from '../../../package.json';
import { declareCourseImport } from './course-command';
import type {
  EventOptions,
  RunnersOptions,
  UserOptions,
} from './website-commands';

// Each command's code loads when it runs, so that --help is instant.
const website = () => import('./website-commands');

export const program = new Command('event-photo-sales')
  .description(
    'The API and browser app of Event Photo Sales. Settings come from the environment.',
  )
  .version(version)
  .showHelpAfterError('(--help lists the options)');

const callingApi = (usage: string, description: string) =>
  program
    .command(usage)
    .description(description)
    .option(
      '--url <address>',
      'the running API (default: this machine, on PORT)',
    );

program
  .command('serve')
  .description('run the API, the demo and the browser app')
  .action(async () => (await import('./serve')).serve());

callingApi(
  'add-user <id>',
  'add or update a user; the password is asked for, or read from standard input',
)
  .requiredOption('--email <address>', 'the sign-in email')
  .requiredOption('--name <text>', 'the name that teammates see')
  .addOption(
    new Option('--locale <language>', 'their language')
      .choices(LOCALES)
      .default('en'),
  )
  .action(async (id: string, options: UserOptions) =>
    (await website()).addUser(id, options),
  );

callingApi('add-event <id>', 'add or update an event and its whole team')
  .requiredOption('--name <text>', "the race's name")
  .requiredOption('--start <day>', 'its first day, YYYY-MM-DD')
  .option('--end <day>', 'its last day (default: the first)')
  .requiredOption('--time-zone <zone>', 'such as Europe/Paris')
  .requiredOption('--gallery-url <address>', 'where its QR code leads')
  .addOption(
    new Option('--visibility <kind>', 'whether the website lists it')
      .choices(VISIBILITIES)
      .default('unlisted'),
  )
  .option('--photographer <user ids...>', 'members who see their own figures')
  .option(
    '--organizer <user ids...>',
    "members who see the whole event's figures",
  )
  .option('--face-matching', "match faces; needs the runners' consent")
  .action(async (id: string, options: EventOptions) =>
    (await website()).addEvent(id, options),
  );

callingApi(
  'import-runners <event-id> <file.csv>',
  "replace an event's start list",
)
  .option(
    '--bib-column <heading>',
    'the column of bibs, by its heading or its number from 1 (default: the one that fits best)',
  )
  .option(
    '--email-column <heading>',
    'the column of emails, likewise; repeat it for several',
    (name, earlier: string[] = []) => [...earlier, name],
  )
  .action(async (eventId: string, file: string, options: RunnersOptions) =>
    (await website()).importRunners(eventId, file, options),
  );

declareCourseImport(
  callingApi('import-course <event-id> <file.gpx>', 'add or replace a course'),
);

program
  .command('backup <file.tar>')
  .description('save the database, photos and secrets; the API may be running')
  .action(async (file: string) =>
    (await import('./backup-commands')).backup(file),
  );

program
  .command('restore <file.tar>')
  .description('fill a new DATA_DIR and database from a backup')
  .action(async (file: string) =>
    (await import('./backup-commands')).restore(file),
  );

program
  .command('pair')
  .description(
    'make DATA_DIR and the database belong together, after one of them was replaced',
  )
  .action(async () => (await import('./pair')).pair());
