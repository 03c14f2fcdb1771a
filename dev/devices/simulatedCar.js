import { createStore } from 'zustand';

/**
 * A car with a head unit. `parts` holds the latest of each part that the app has sent, by the name
 * of its function in drivers/carLink.js.
 */
export function createSimulatedCar(walker) {
  const store = createStore(() => ({ isConnected: false, parts: {} }));
  let listener = null;
  let clearSize = null;

  const emit = (name, event = {}) => listener?.(name, event);

  function greet() {
    emit('onConnect');
    if (clearSize) emit('onResize', clearSize);
  }

  walker.listen((fixes) => {
    const { ele, ...fix } = fixes.at(-1);
    if (store.getState().parts.setLocating) emit('onFix', fix);
  });

  return {
    store,
    emit,

    plug(isConnected) {
      store.setState({ isConnected, parts: {} });
      if (isConnected) greet();
      else emit('onDisconnect');
    },

    resize(size) {
      clearSize = size;
      emit('onResize', size);
    },

    /** Takes the app's listener, or null once the app is gone. */
    listen(onEvent) {
      listener = onEvent;
      if (store.getState().isConnected) greet();
    },

    take: (name, part) =>
      store.setState(({ parts }) => ({ parts: { ...parts, [name]: structuredClone(part) } })),
  };
}
