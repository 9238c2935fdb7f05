import { Command } from 'commander';
import { OperatorError, readConfig } from '#platform/config';

const config = () => readConfig(process.env);
const program = new Command('rollbook').description('Runs and looks after a Rollbook server.');

program
  .command('serve')
  .description('run the server with the web app')
  .action(async () => void (await (await import('./commands/serve')).serve(config())));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exit(1);
}
