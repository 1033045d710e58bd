import { useBalanceTenths } from './useBalanceTenths';

/** False while no balance is cached, so that the server decides. */
export function useIsBalanceInsufficient(costTenths: number): boolean {
  const balanceTenths = useBalanceTenths();
  return balanceTenths !== undefined && balanceTenths < costTenths;
}
