import { useDayChange } from './useDayChange';
import { useQueryInvalidation } from './useQueryInvalidation';

/** The effects that run once for the whole app. */
export function useAppEffects(): void {
  useDayChange();
  useQueryInvalidation();
}
