import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

/** Runs a server in a process of its own. Its first line of output is JSON with its `url`. */
export async function startServer(script, args, env) {
  const child = spawn(process.execPath, [script, ...args], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const kill = () => child.kill();
  process.on('exit', kill);
  const exit = once(child, 'exit').finally(() => process.off('exit', kill));
  const [line] = await once(createInterface(child.stdout), 'line');
  return {
    url: JSON.parse(line).url,
    pid: child.pid,
    async stop(signal) {
      child.kill(signal);
      await exit;
    },
  };
}

export function startTarnway(dataDir, settings) {
  const address = { HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' };
  const env = { ...address, DATA_DIR: dataDir, RATE_LIMIT_PER_MINUTE: '0', ...settings };
  return startServer(path.join(import.meta.dirname, '../../server/main.js'), [], env);
}
