/** Makes a function that runs async tasks one after another. A failed task holds up no other. */
export function createTurns() {
  let last = Promise.resolve();
  return function inTurn(task) {
    const result = last.then(task);
    last = Promise.allSettled([result]);
    return result;
  };
}
