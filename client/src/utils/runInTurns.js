const TURN_MS = 12;

/** Runs a generator to its result, and lets the screen draw in between. Gives null if aborted. */
export async function runInTurns(work, signal) {
  for (;;) {
    // The first turn is a new one too, or it would add to the frame or the touch that asked for it.
    await new Promise((resolve) => setTimeout(resolve));
    const turnEnd = Date.now() + TURN_MS;
    while (Date.now() <= turnEnd) {
      if (signal?.aborted) return null;
      const step = work.next();
      if (step.done) return step.value;
    }
  }
}
