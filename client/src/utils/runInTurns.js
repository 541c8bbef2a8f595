const TURN_MS = 12;

/** Runs a generator to its result, and lets the screen draw in between. Gives null if aborted. */
export async function runInTurns(work, signal) {
  let turnStart = Date.now();
  while (!signal?.aborted) {
    const step = work.next();
    if (step.done) return step.value;
    if (Date.now() - turnStart > TURN_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      turnStart = Date.now();
    }
  }
  return null;
}
