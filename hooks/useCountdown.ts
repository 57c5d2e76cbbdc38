import { useEffect, useState } from 'react';

import { useOnResume } from './useOnResume';

/** Returns the whole seconds until `endTime`, in epoch milliseconds. Remount the caller when `endTime` changes. */
export function useCountdown(endTime: number): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  const remainingSeconds = Math.max(0, Math.ceil((endTime - currentTime) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  useOnResume(() => setCurrentTime(Date.now()));

  return remainingSeconds;
}
