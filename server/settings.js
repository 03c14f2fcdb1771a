import { join } from 'node:path';
import { z } from 'zod';
import { COUNTRIES } from './traffic/countries.js';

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
 * @property {Record<string, string>} trafficUrls The feeds to poll, by country code.
 */

export class SettingsError extends Error {
  name = 'SettingsError';
}

const wholeNumber = z.coerce.number('Expected a whole number, 0 or more').int().min(0);
const webAddress = z.url({ protocol: /^https?$/ });

const CODES = Object.keys(COUNTRIES);
const countryList = z
  .string()
  .transform((text) => text.toUpperCase().match(/[^\s,]+/g) ?? [])
  .pipe(z.array(z.enum(CODES, `Expected some of ${CODES.join(',')}`)));
const feedAddresses = CODES.map((code) => [
  `TRAFFIC_URL_${code}`,
  webAddress.default(COUNTRIES[code].url),
]);

const environment = z.object({
  PORT: wholeNumber.max(65535, 'Expected at most 65535').default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  PHOTOS_DIR: z.string().optional(),
  SERVE_PHOTOS: z.stringbool('Expected true or false').default(true),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  RATE_LIMIT_PER_MINUTE: wholeNumber.default(1200),
  TRUSTED_PROXIES: wholeNumber.default(0),
  OVERPASS_URL: webAddress.optional(),
  TRAFFIC_COUNTRIES: countryList.default([]),
  ...Object.fromEntries(feedAddresses),
});

/** @type {(env: Record<string, string | undefined>) => Settings} A blank value counts as unset. */
export function readSettings(env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => /\S/.test(value)));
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
    trafficUrls: Object.fromEntries(
      data.TRAFFIC_COUNTRIES.map((code) => [code, data[`TRAFFIC_URL_${code}`]]),
    ),
  };
}
