import { useState } from 'react';

import type { PositionFailure } from '@/services/device/position';
import { requestPositionOrigin } from '@/store/search';

export type NearMe = {
  isLocating: boolean;
  failure: PositionFailure | null;
  locateUser: () => Promise<void>;
  dismissFailure: () => void;
};

export function useNearMe(): NearMe {
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<PositionFailure | null>(null);

  async function locateUser(): Promise<void> {
    if (isLocating) return;
    setFailure(null);
    setIsLocating(true);
    setFailure(await requestPositionOrigin());
    setIsLocating(false);
  }

  return { isLocating, failure, locateUser, dismissFailure: () => setFailure(null) };
}
