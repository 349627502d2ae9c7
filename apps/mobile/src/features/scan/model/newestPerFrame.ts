/** Does `work` at most once a frame, on the newest value offered, so that slow work never queues up. */
export function newestPerFrame<Value>(work: (value: Value) => void) {
  let waiting: { value: Value } | null = null;

  function workOnNewest() {
    const newest = waiting;
    waiting = null;
    if (newest) work(newest.value);
  }

  return {
    offer(value: Value) {
      if (!waiting) requestAnimationFrame(workOnNewest);
      waiting = { value };
    },
    withdraw() {
      waiting = null;
    },
  };
}
