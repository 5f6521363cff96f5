import type { Steps } from '@evcek/core/src/rules/import';

const FRAME_MS = 24;

const letScreenDraw = () => new Promise(resolve => setTimeout(resolve));

/** Runs work to its end, and lets the screen draw whenever it has waited for about a frame. */
export async function runSteps<Result>(steps: Steps<Result>): Promise<Result> {
  for (let since = performance.now(); ;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() - since < FRAME_MS) continue;
    await letScreenDraw();
    since = performance.now();
  }
}
