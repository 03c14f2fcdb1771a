import { DAY_MS, MINUTE_MS } from '@tarnway/core/units';
import pLimit from 'p-limit';
import { COUNTRIES } from './countries.js';
import { isCoveredBy } from './coverage.js';
import { fetchDocument, LIMITS } from './fetchDocument.js';
import { listParts } from './listParts.js';

const STALE_UNREAD_MS = 15 * MINUTE_MS;
/** A feed may go on answering with a publication that is no longer renewed. */
const STALE_UNRENEWED_MS = 120 * MINUTE_MS;
const CALLS_AT_ONCE = 2;
/** After this many failures, a feed of many documents is left alone until its next turn. */
const MOST_FAILURES = 5;

function addressOf(url, part) {
  const address = new URL(url);
  if (part) address.pathname = address.pathname.replace(/\/?$/, `/${part}`);
  return address;
}

function healthOf(documents, nowMs) {
  const read = documents.filter(Boolean);
  if (read.length === 0) return { updatedAt: null, isStale: false, hasGaps: true };
  const readMs = Math.min(...read.map((document) => document.readMs));
  const updatedMs = Math.min(readMs, ...read.map(({ publishedMs = Infinity }) => publishedMs));
  return {
    updatedAt: new Date(updatedMs).toISOString(),
    isStale: nowMs - readMs > STALE_UNREAD_MS || nowMs - updatedMs > STALE_UNRENEWED_MS,
    hasGaps: read.length < documents.length,
  };
}

/**
 * A country's Feed. Each of its documents keeps what it last gave until it is read again, and the
 * feed is as old as its oldest document.
 *
 * @param {object} parts
 * @param {typeof import('./readers/readDocument.js').default} parts.read May answer a promise.
 */
export function createFeed({ code, url, read, now, limits = LIMITS }) {
  const { name, roads, licence, format, bbox } = COUNTRIES[code];
  const closing = new AbortController();
  const fetchPart = (part, conditions) =>
    fetchDocument(addressOf(url, part), { conditions, limits, signal: closing.signal });
  let documents = new Map();
  let reports = [];

  async function readPart(part) {
    const known = documents.get(part);
    // Recurring hours are worked out only some days ahead, so even an unchanged text is read daily.
    const conditions = now() - known?.parsedMs < DAY_MS ? known.conditions : undefined;
    const fetched = await fetchPart(part, conditions);
    if (!fetched) return { ...known, readMs: now() };
    const content = await read({ code, part, bytes: fetched.bytes, nowMs: now() });
    return { ...content, conditions: fetched.conditions, parsedMs: now(), readMs: now() };
  }

  async function readParts() {
    const parts = await listParts(format, async () => (await fetchPart('')).bytes);
    const faults = [];
    const inTurn = pLimit(CALLS_AT_ONCE);
    const isInTrouble = () => faults.filter(({ status }) => status !== 404).length >= MOST_FAILURES;
    async function renew(part) {
      try {
        if (!isInTrouble()) return [part, await readPart(part)];
      } catch (error) {
        faults.push(error);
      }
      return [part, documents.get(part)];
    }
    documents = new Map(await Promise.all(parts.map((part) => inTurn(renew, part))));
    reports = [...documents.values()].flatMap((document) => document?.reports ?? []);
    return { faults, hasFailed: isInTrouble() || faults.length === parts.length };
  }

  return {
    about: { code, name, roads, licence },
    bbox,
    covers: (place) => isCoveredBy(code, place),
    reports: () => reports,
    health: () => healthOf([...documents.values()], now()),

    /** @returns {Promise<{faults: Error[], hasFailed: boolean}>} It never rejects. */
    refresh: () => readParts().catch((error) => ({ faults: [error], hasFailed: true })),
    close: () => closing.abort(),
  };
}
