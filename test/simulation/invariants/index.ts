import type { SimulatedBakery } from '../simulatedBakery';
import { checkCashLossesMatchShifts, checkStaffAccountsMatchEntries } from './cash';
import { checkBalancesMatchLedgers, checkBalancesMatchPayments } from './customers';
import { checkDevicesMatchServer } from './devices';
import { checkDispatchesMatchLedger, checkTripsMatchLedger } from './distribution';
import { checkExpensesMatchRecords, checkTotalsMatchLedger } from './finance';
import { checkDepositsMatchPayments } from './orders';
import { checkMovementsMatchRuns, checkRunCostsAddUp } from './production';
import {
  checkNoErrors,
  checkQueuesAreEmpty,
  checkRecordsArriveOnce,
  checkRejectionsAreListed,
} from './records';
import {
  checkMovementsMatchSales,
  checkPaymentsMatchSales,
  checkReceiptNumbersHaveNoGaps,
  checkSalesMatchRecords,
} from './sales';
import {
  checkCountsMatchMovements,
  checkDeviceStock,
  checkReceiptsMatchRecords,
  checkServerStock,
} from './stock';

/** Throws if it is violated. */
export type Invariant = (bakery: SimulatedBakery) => void | Promise<void>;

/** These hold after every step. */
export const STEP_INVARIANTS: Invariant[] = [checkNoErrors, checkDeviceStock];

/** These hold once the faults have stopped and sync has finished. */
export const FINAL_INVARIANTS: Invariant[] = [
  checkNoErrors,
  checkQueuesAreEmpty,
  checkRecordsArriveOnce,
  checkRejectionsAreListed,
  checkDevicesMatchServer,
  checkServerStock,
  checkReceiptsMatchRecords,
  checkCountsMatchMovements,
  checkMovementsMatchRuns,
  checkRunCostsAddUp,
  checkSalesMatchRecords,
  checkPaymentsMatchSales,
  checkMovementsMatchSales,
  checkReceiptNumbersHaveNoGaps,
  checkBalancesMatchLedgers,
  checkBalancesMatchPayments,
  checkDepositsMatchPayments,
  checkTripsMatchLedger,
  checkDispatchesMatchLedger,
  checkCashLossesMatchShifts,
  checkStaffAccountsMatchEntries,
  checkExpensesMatchRecords,
  checkTotalsMatchLedger,
];
