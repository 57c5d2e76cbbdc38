import { useRef, useState } from 'react';

/** Returns `action` wrapped to ignore calls while one is running, and whether one is running. */
export function useExclusiveAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): [runAction: (...args: Args) => Promise<void>, isRunning: boolean] {
  const [isRunning, setIsRunning] = useState(false);
  // Two presses can arrive before the next render.
  const isLocked = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
