import { fileURLToPath } from 'node:url';
import { Piscina } from 'piscina';

/**
 * Worker threads that run the exports of one module.
 *
 * Node aborts the whole process if a thread is ended while it loads a module. So the module is named
 * with each task, never to the pool: it then loads as part of a task, which `close` waits for.
 *
 * @param {URL} moduleUrl
 * @param {object} options Piscina's, without `filename`.
 * @returns {{run: (task: *, exportName?: string) => Promise<*>, close: () => Promise<void>}}
 */
export function createWorkerPool(moduleUrl, options) {
  const filename = fileURLToPath(moduleUrl);
  const pool = new Piscina(options);
  return {
    run: (task, exportName) => pool.run(task, { filename, name: exportName }),
    close: () => pool.close(),
  };
}
