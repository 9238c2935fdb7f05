import { existsSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import envPaths from 'env-paths';
import * as z from 'zod';

const url = (protocol: RegExp, example: string) => z.url({ protocol, error: `must look like ${example}` }).optional();
const backupsError = { error: 'must be a number of days from 0 to 20' };
const portError = { error: 'must be a number from 0 to 65535' };

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])]);
const isProxyList = (value: string) =>
  /^(true|false|\d)$/.test(value) || value.split(',').every((each) => proxyAddress.safeParse(each.trim()).success);

const settings = z.object({
  PORT: z.coerce.number(portError).int(portError).min(0, portError).max(65535, portError).default(4400),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(envPaths('rollbook', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/rollbook')
    .optional(),
  PUBLIC_URL: url(/^https?$/, 'https://rollbook.example.com').refine(
    (value) => !value || /^https?:\/\/[^/?#]+\/?$/.test(value),
    'must have no path: give Rollbook a host name of its own',
  ),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .refine(isProxyList, "must be your proxy's address, such as 10.0.0.2 or 10.0.0.0/24, or a number of proxies")
    .transform((value) => (/^(false|0)$/.test(value) ? undefined : value))
    .optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string().optional(),
  SMS_URL: url(/^https?$/, 'http://localhost:13013/cgi-bin/sendsms?username=name&password=secret'),
  SENTRY_DSN: url(/^https?$/, 'https://key@sentry.example.com/1'),
  S3_URL: url(/^https?$/, 'https://storage.example.com/bucket'),
  S3_ACCESS_KEY: z.string().optional(),
  S3_SECRET_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  DAILY_BACKUPS: z.coerce.number(backupsError).int(backupsError).min(0, backupsError).max(20, backupsError).default(7),
  OIDC_ISSUER: url(/^https?$/, 'https://login.example.com').refine(
    (value) => !value || !URL.canParse(value) || value.startsWith('https:') || isLoopback(new URL(value).hostname),
    'must begin with https, unless it is on loopback',
  ),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_CLIENT_SECRET: z.string().optional(),
  OIDC_NAME: z.string().optional(),
  OIDC_CLIENT_AUTH: z.enum(['basic', 'post'], { error: 'must be basic or post' }).optional(),
  OIDC_REUSE_SESSION: z.stringbool({ error: 'must be true or false' }).default(false),
  OPEN_SIGNUP: z.stringbool({ error: 'must be true or false' }).default(false),
});

export type Config = z.output<typeof settings>;

/** A mistake that the operator can mend. The command prints its message without a stack trace. */
export class OperatorError extends Error {}

export const isLoopback = (host: string): boolean => /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);

/** Each setting on the left is useless without those on the right. */
const NEEDS: [keyof Config, (keyof Config)[]][] = [
  ['TLS_CERT', ['TLS_KEY']],
  ['TLS_KEY', ['TLS_CERT']],
  ['S3_URL', ['S3_ACCESS_KEY', 'S3_SECRET_KEY']],
  ['OIDC_ISSUER', ['OIDC_CLIENT_ID']],
];

export const SETTING_NAMES = Object.keys(settings.shape);

export function readConfig(env: Record<string, string | undefined>): Config {
  const parsed = settings.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (!parsed.success) {
    throw new OperatorError(parsed.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('\n'));
  }
  for (const [given, needed] of NEEDS) {
    const missing = needed.filter((name) => !parsed.data[name]);
    if (parsed.data[given] && missing.length > 0)
      throw new OperatorError(`${given} is set, so set ${missing.join(' and ')} too`);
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
