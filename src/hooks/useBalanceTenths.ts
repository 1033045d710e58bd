import { useProfileStore } from '../state/profile';

/** The cached balance. Undefined until the server has answered once on this phone. */
export function useBalanceTenths(): number | undefined {
  return useProfileStore((state) => state.profile?.balanceTenths);
}
