import { onTestFinished, vi } from 'vitest';

/** Stops `Date` at `instant` until the test ends. Timers keep running. */
export function setClock(instant: string | number) {
  vi.setSystemTime(instant);
  onTestFinished(() => {
    vi.useRealTimers();
  });
}

export function advanceClock(durationMs: number) {
  setClock(Date.now() + durationMs);
}
