import type { Outlet } from '@loafbook/core/team/tables';

import { useWorkingOutlet } from '@/state/outlets';

/** The working outlet. Whoever manages stock may work at every outlet, so they always have one. */
export function useStockOutlet(): Outlet {
  const outlet = useWorkingOutlet();
  if (!outlet) throw new Error('useStockOutlet requires a member with the manageStock permission');
  return outlet;
}
