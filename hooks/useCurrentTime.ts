import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useOnResume } from './useOnResume';

/** Returns the current time, updated at the start of each minute and on resume. */
export function useCurrentTime(): Date {
  const [currentTime, setCurrentTime] = useState(() => new Date());

  useEffect(() => {
    const delayMs = millisecondsInMinute - (currentTime.getTime() % millisecondsInMinute);
    const timer = setTimeout(() => setCurrentTime(new Date()), delayMs);
    return () => clearTimeout(timer);
  }, [currentTime]);

  useOnResume(() => setCurrentTime(new Date()));

  return currentTime;
}
