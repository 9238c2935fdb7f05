import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const BIN = join(import.meta.dirname, '../../../bin/rollbook.js');

/** Runs the built `rollbook serve` as an operator would, and waits until it listens. */
export async function spawnServer(env, command = 'serve') {
  const child = spawn(process.execPath, [BIN, command], { env: { PATH: process.env.PATH, PORT: '0', ...env } });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const read = (chunk) => {
      output += chunk;
      const address = /running at (\S+)/.exec(output);
      if (address) resolve(address[1]);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    void exited.then(() => reject(new Error(`The server stopped:\n${output}`)));
  });
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }
  return { url, pid: child.pid, stop, output: () => output };
}
