import { Piscina } from 'piscina';

/** Keeps every task from its worker thread, until the returned function is called. */
export function holdWorkers(t) {
  const { run } = Piscina.prototype;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  t.mock.method(Piscina.prototype, 'run', async function runLater(...task) {
    await released;
    return run.apply(this, task);
  });
  return release;
}
