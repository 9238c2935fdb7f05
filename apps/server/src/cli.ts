import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Command } from 'commander';
import { DIST, OperatorError, readConfig, SETTING_NAMES } from '#platform/config';

const { version } = JSON.parse(readFileSync(join(DIST, '../package.json'), 'utf8')) as { version: string };
const config = () => readConfig(process.env);

const program = new Command('rollbook')
  .description('Runs and looks after a Rollbook server.')
  .version(version)
  .showHelpAfterError()
  .addHelpText(
    'afterAll',
    `\nSettings are environment variables, described in docs/operations.md:\n${SETTING_NAMES.join(', ')}`,
  );

program
  .command('serve')
  .description('run the server with the web app')
  .action(async () => void (await (await import('./commands/serve')).serve(config())));

program
  .command('demo')
  .description('run a sample daycare in a temporary folder')
  .action(async () => (await import('./commands/demo')).demo());

program
  .command('link')
  .argument('[email]')
  .description('print a one-use sign-up link, or a password reset link for an email')
  .action(async (email?: string) => (await import('./commands/link')).link(config(), email));

program
  .command('check')
  .option('--mail-to <email>', 'also send a test mail to this address')
  .option('--sms-to <number>', 'also send a test SMS to this number, such as +420601123456')
  .description('try the database, file store, mail, SMS and sign-in settings, and say what is wrong')
  .action(async (options: { mailTo?: string; smsTo?: string }) =>
    (await import('./commands/check')).check(config(), options),
  );

program
  .command('backup')
  .argument('<file>')
  .option('--allow-missing-files', 'write it even if files that the data names are lost')
  .description('write the database and files to one file, while the server runs')
  .action(async (file: string, options: { allowMissingFiles?: boolean }) =>
    (await import('./commands/backup')).backup(config(), file, options),
  );

program
  .command('restore')
  .argument('<file>', 'a backup file, or the folder of an automatic backup')
  .option('--replace', 'replace the data that is there, after keeping a backup of it')
  .description('load a backup into SQLite or PostgreSQL')
  .action(async (file: string, options: { replace?: boolean }) =>
    (await import('./commands/restore')).restore(config(), file, options),
  );

program
  .command('invoices')
  .argument('[institution]', 'an id from the list')
  .description('list the erased institutions whose invoices are kept, or print those of one as CSV')
  .action(async (institution?: string) => (await import('./commands/invoices')).invoices(config(), institution));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exit(1);
}
