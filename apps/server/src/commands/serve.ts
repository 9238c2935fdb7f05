import { OperatorError, type Config } from '#platform/config';
import { checkTransport } from '#platform/http/transport';
import { claimFolder } from '../installation';
import { createServer, type Server } from '../server';

const LONGEST_SHUTDOWN_MS = 20_000;

function explain(error: NodeJS.ErrnoException, { HOST, PORT }: Config) {
  if (error.code === 'EADDRINUSE') return new OperatorError(`Port ${PORT} is in use. Set PORT to another.`);
  if (error.code === 'EACCES')
    return new OperatorError(`This user may not listen on port ${PORT}. Set PORT above 1023.`);
  return error.syscall ? new OperatorError(`${HOST} is no address of this machine. Set HOST to one that is.`) : error;
}

/** Starts the server, and closes it cleanly on a signal. */
export async function serve(config: Config): Promise<Server> {
  checkTransport(config);
  await claimFolder(
    config,
    `Another Rollbook server, or a restore, is using ${config.DATA_DIR}. Stop it first. Several servers need PostgreSQL.`,
  );
  const server = await createServer(config);
  await server.start().catch((error: NodeJS.ErrnoException) => Promise.reject(explain(error, config)));
  function shutDown() {
    // A database or mail server that no longer answers must not keep the process alive.
    setTimeout(() => process.exit(1), LONGEST_SHUTDOWN_MS);
    void server.close().then(() => process.exit(0));
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, shutDown);
  if (config.TRUST_PROXY && !config.PUBLIC_URL)
    console.warn("Set PUBLIC_URL to the proxy's address, or links in mail will not work.");
  console.log(`Data folder: ${config.DATA_DIR}`);
  console.log(`Rollbook is running at ${server.app.publicUrl()}`);
  return server;
}
