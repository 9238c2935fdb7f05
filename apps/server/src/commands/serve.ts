import { OperatorError, type Config } from '#platform/config';
import { createServer, type Server } from '../server';

/** Starts the server, and closes it cleanly on a signal. */
export async function serve(config: Config): Promise<Server> {
  const server = await createServer(config);
  await server.start().catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new OperatorError(`Port ${config.PORT} is in use. Set PORT to another.`)
      : error;
  });
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void server.close().then(() => process.exit(0)));
  console.log(`Data folder: ${config.DATA_DIR}`);
  console.log(`Rollbook is running at ${server.app.publicUrl()}`);
  return server;
}
