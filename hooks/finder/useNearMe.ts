import { useState } from 'react';

import type { PositionFailure } from '@/services/device/position';
import { requestPositionOrigin } from '@/store/search';

import { useExclusiveAction } from '../useExclusiveAction';

export type NearMe = {
  isLocating: boolean;
  failure: PositionFailure | null;
  locateUser: () => Promise<void>;
  dismissFailure: () => void;
};

export function useNearMe(): NearMe {
  const [failure, setFailure] = useState<PositionFailure | null>(null);
  // `failure` stays set during a retry: iOS can freeze when a modal is presented while it is being dismissed.
  const [locateUser, isLocating] = useExclusiveAction(async () => setFailure(await requestPositionOrigin()));

  return { isLocating, failure, locateUser, dismissFailure: () => setFailure(null) };
}
