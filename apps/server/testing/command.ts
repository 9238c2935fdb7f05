import { execFile } from 'node:child_process';
import { BIN } from './process';

/** Runs the built `rollbook` command to its end. */
export const rollbook = (args, env) =>
  new Promise<{ code: number; output: string }>((resolve) =>
    execFile(
      process.execPath,
      [BIN, ...args],
      { env: { PATH: process.env.PATH, PORT: '0', ...env }, timeout: 50_000 },
      (error, stdout, stderr) => resolve({ code: Number(error?.code ?? 0), output: stdout + stderr }),
    ),
  );
