import { accountsApi } from '@rollbook/core/accounts/api';
import { onTestFinished } from 'vitest';
import { readConfig } from '#platform/config';
import { createServer, jobs } from '../src/server';
import { client } from './client';
import { rollbook } from './command';
import { daycare, PASSWORD } from './daycare';
import { freshInstallation } from './harness';

export const signIn = async (url, { email }, password = PASSWORD) =>
  client(url, await client(url).call(accountsApi.signIn, { body: { provider: 'password', email, password } }));

/** A server for one test, on the real clock as the commands are. `offline` stops it for a command, and its port changes. */
export async function restartable(settings = {}) {
  const installation = await freshInstallation();
  const env: Record<string, string> = { ...installation.env, DAILY_BACKUPS: '0', ...settings };
  let server;
  async function start() {
    server = await createServer(readConfig(env));
    await server.start();
  }
  await start();
  onTestFinished(() => server.close().then(installation.remove));
  const url = () => server.app.publicUrl();
  return {
    env,
    url,
    app: () => server.app,
    daycare: (options?) => daycare(url(), options),
    /** The same caller, at the server's present address. */
    as: ({ tokens }) => client(url(), { ...tokens }),
    runJob: (name) => jobs.find((job) => job.name === name).run(server.app),
    async offline(args) {
      await server.close();
      return rollbook(args, env).finally(start);
    },
  };
}
