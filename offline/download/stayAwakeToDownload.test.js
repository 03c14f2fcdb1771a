import { createStore } from 'zustand';
import { stayAwakeToDownload } from './stayAwakeToDownload';

test('the screen stays on while an area downloads, but not while it waits for a signal', () => {
  const store = createStore(() => ({ all: [] }));
  let holdCount = 0;
  function keepAwake() {
    holdCount += 1;
    return () => (holdCount -= 1);
  }
  stayAwakeToDownload({ areas: { store }, drivers: { keepAwake } });

  const counts = ['downloading', 'downloading', 'waiting', 'downloading', 'ready'].map((state) => {
    store.setState({ all: [{ state }] });
    return holdCount;
  });
  expect(counts).toEqual([1, 1, 0, 1, 0]);
});
