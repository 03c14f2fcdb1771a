import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');
const PROJECT_ROOT = path.dirname(import.meta.dirname);
const STAY_OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Starts Expo's command line so that it calls no outside host. */
export function spawnExpo(args, { env, stdio = 'inherit' } = {}) {
  const fullEnv = { ...process.env, ...STAY_OFFLINE, ...env };
  return spawn(process.execPath, [EXPO, ...args], { cwd: PROJECT_ROOT, env: fullEnv, stdio });
}

/** Runs it to its end, and resolves to what it printed. */
export async function runExpo(args, env) {
  const expo = spawnExpo(args, { env, stdio: ['ignore', 'pipe', 'pipe'] });
  const [output, errors, [code]] = await Promise.all([
    text(expo.stdout),
    text(expo.stderr),
    once(expo, 'exit'),
  ]);
  if (code !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${output}\n${errors}`);
  return output;
}

/** Bundles on every core. Left alone, Metro takes only one of two. */
export const exportApp = (args) =>
  runExpo(['export', '--max-workers', String(availableParallelism()), ...args]);
