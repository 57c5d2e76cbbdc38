import { useState } from 'react';

/**
 * Calls `adjustState` during the render in which `value` has changed, so no frame shows the stale state. It may only
 * set state of the calling component: https://react.dev/reference/react/useState#storing-information-from-previous-renders
 */
export function useOnValueChange<Value>(value: Value, adjustState: () => void): void {
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    adjustState();
  }
}
