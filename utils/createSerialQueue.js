/** Returns `enqueue(task)`, which runs each async task after the previous one has settled. */
export function createSerialQueue() {
  let tail = Promise.resolve();
  return function enqueue(task) {
    const result = tail.then(task);
    // The caller handles a rejection through `result`.
    tail = result.catch(() => {});
    return result;
  };
}
