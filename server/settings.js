import { join } from 'node:path';
import { z } from 'zod';

/**
 * @typedef {object} Settings .env.example says what each one means.
 * @property {number} port
 * @property {string} host
 * @property {string} dataDir
 * @property {string} photosDir
 * @property {boolean} servesPhotos
 * @property {string} logLevel
 * @property {number} rateLimitPerMinute
 * @property {number} trustedProxies
 * @property {string} [overpassUrl]
 */

export class SettingsError extends Error {
  name = 'SettingsError';
}

const wholeNumber = z.coerce.number('Expected a number').int().min(0);

const environment = z.object({
  PORT: wholeNumber.max(65535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  PHOTOS_DIR: z.string().optional(),
  SERVE_PHOTOS: z.stringbool('Expected true or false').default(true),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  RATE_LIMIT_PER_MINUTE: wholeNumber.default(1200),
  TRUSTED_PROXIES: wholeNumber.default(0),
  OVERPASS_URL: z.url({ protocol: /^https?$/ }).optional(),
});

/** @type {(env: Record<string, string | undefined>) => Settings} An empty value counts as unset. */
export function readSettings(env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const { success, data, error } = environment.safeParse(given);
  if (!success) {
    const faults = error.issues.map(({ path, message }) => `Setting ${path[0]}: ${message}`);
    throw new SettingsError(faults.join('\n'));
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: data.DATA_DIR,
    photosDir: data.PHOTOS_DIR ?? join(data.DATA_DIR, 'photos'),
    servesPhotos: data.SERVE_PHOTOS,
    logLevel: data.LOG_LEVEL,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    trustedProxies: data.TRUSTED_PROXIES,
    overpassUrl: data.OVERPASS_URL,
  };
}
