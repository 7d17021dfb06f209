import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Refusal } from '@scenic/core/api/errors';
import * as v from 'valibot';
import { packagePath } from './packageFiles';

const address = (...protocols: string[]) =>
  v.pipe(
    v.string(),
    v.regex(new RegExp(`^(${protocols.join('|')})://`), `Expected a URL that starts with ${protocols[0]}://`),
  );

const baseUrl = (fallback: string) =>
  v.optional(
    v.pipe(
      address('https', 'http'),
      v.url('Expected a URL'),
      v.transform((url) => url.replace(/\/*$/, '/')),
    ),
    fallback,
  );

const count = (min: number, fallback: number) =>
  v.optional(
    v.pipe(v.string(), v.digits('Expected a whole number'), v.toNumber(), v.minValue(min), v.maxValue(256)),
    String(fallback),
  );

const EnvironmentSchema = v.object({
  DATABASE_URL: v.optional(address('postgres', 'postgresql')),
  SMTP_URL: v.optional(address('smtp', 'smtps')),
  SCENIC_MAIL_FROM: v.optional(v.pipe(v.string(), v.includes('@', 'Expected an address')), 'Scenic <scenic@localhost>'),
  SCENIC_SECRET: v.optional(v.pipe(v.string(), v.minLength(32, 'Expected 32 characters or more'))),
  SCENIC_OPERATOR_NAME: v.optional(v.string()),
  SCENIC_OPERATOR_EMAIL: v.optional(v.pipe(v.string(), v.rfcEmail('Expected an address'))),
  SCENIC_S3_BUCKET: v.optional(v.string()),
  SCENIC_S3_ENDPOINT: v.optional(address('https', 'http')),
  SCENIC_UNDERLAY_URL: v.optional(address('https', 'http')),
  SCENIC_CRASH_URL: v.optional(address('https', 'http')),
  SCENIC_IOS_APP_ID: v.optional(v.pipe(v.string(), v.regex(/^\w{10}\.[\w.-]+$/, 'Expected TEAM_ID.BUNDLE_ID'))),
  SCENIC_ANDROID_APP: v.optional(
    v.pipe(
      v.string(),
      v.regex(
        /^[\w.]+([\s,]+([\dA-F]{2}:){31}[\dA-F]{2})+$/,
        'Expected a package name, then SHA-256 fingerprints in capitals',
      ),
      v.transform((text) => text.split(/[\s,]+/)),
    ),
  ),
  SCENIC_RATE_LIMITS: v.optional(v.pipe(v.string(), v.toLowerCase(), v.picklist(['on', 'off'])), 'on'),
  SCENIC_LOG_LEVEL: v.optional(v.picklist(['debug', 'info', 'warn', 'error', 'silent']), 'info'),
  SCENIC_WEB_DIR: v.optional(v.string(), packagePath('dist/web')),
  SCENIC_PROXY_HOPS: count(0, 0),
  SCENIC_ROUTING_THREADS: count(1, Math.min(8, Math.max(2, availableParallelism() - 1))),
  SCENIC_EXTRACTS_URL: baseUrl('https://download.geofabrik.de/'),
  SCENIC_ELEVATION_URL: baseUrl('https://s3.amazonaws.com/elevation-tiles-prod/skadi/'),
});

/** The environment variables under their own names, and the folder given by `--data`. */
export type Settings = v.InferOutput<typeof EnvironmentSchema> & { dataDir: string };

export function readSettings(dataDir: string, environment: NodeJS.ProcessEnv = process.env): Settings {
  const given = Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const parsed = v.safeParse(EnvironmentSchema, Object.fromEntries(given));
  if (parsed.success) return { ...parsed.output, dataDir: path.resolve(dataDir) };
  const [issue] = parsed.issues;
  throw new Refusal('BAD_REQUEST', `The setting ${v.getDotPath(issue)} is wrong. ${issue.message}`);
}
