import type { DistanceUnit } from '@/lib/distance';
import { useCurrentUser } from '@/store/session';

export function useDistanceUnit(): DistanceUnit {
  return useCurrentUser()?.country === 'US' ? 'mi' : 'km';
}
