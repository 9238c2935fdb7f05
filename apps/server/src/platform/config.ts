import { existsSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import envPaths from 'env-paths';
import * as z from 'zod';

const url = (protocol: RegExp, example: string) => z.url({ protocol, error: `must look like ${example}` }).optional();
const portError = { error: 'must be a number from 0 to 65535' };

const settings = z.object({
  PORT: z.coerce.number(portError).int(portError).min(0, portError).max(65535, portError).default(4400),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(envPaths('rollbook', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/rollbook')
    .optional(),
  PUBLIC_URL: url(/^https?$/, 'https://rollbook.example.com'),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string().optional(),
  SMS_URL: url(/^https?$/, 'http://localhost:13013/cgi-bin/sendsms?username=name&password=secret'),
  SENTRY_DSN: url(/^https?$/, 'https://key@sentry.example.com/1'),
  OIDC_ISSUER: url(/^https?$/, 'https://login.example.com'),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_CLIENT_SECRET: z.string().optional(),
  OIDC_NAME: z.string().optional(),
  OPEN_SIGNUP: z.stringbool({ error: 'must be true or false' }).default(false),
});

export type Config = z.output<typeof settings>;

/** A mistake that the operator can mend. The command prints its message without a stack trace. */
export class OperatorError extends Error {}

export const isLoopback = (host: string): boolean => /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);

export function readConfig(env: Record<string, string | undefined>): Config {
  const parsed = settings.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (!parsed.success) {
    throw new OperatorError(parsed.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('\n'));
  }
  return { ...parsed.data, DATA_DIR: resolve(parsed.data.DATA_DIR) };
}

function findPackageRoot(folder: string): string {
  if (existsSync(join(folder, 'bin', 'rollbook.js'))) return folder;
  if (folder === dirname(folder)) throw new Error('The rollbook package has lost its bin folder');
  return findPackageRoot(dirname(folder));
}

/** Where the built web app and server lie, seen from the bundle and from the source alike. */
export const DIST = join(findPackageRoot(import.meta.dirname), 'dist');
