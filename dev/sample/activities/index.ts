// The registry of activities. A key seeds its activity's randomness and record ids.
import type { Activity } from '../activity';
import { planCorrections } from './corrections';
import { planDistribution } from './distribution';
import { planExpenses } from './expenses';
import { planOrders } from './orders';
import { planProduction } from './production';
import { planPurchases } from './purchases';
import { planRetailSales } from './retailSales';
import { planReturns } from './returns';
import { planReview } from './review';
import { planShifts } from './shifts';
import { planStorekeeping } from './storekeeping';
import { planWholesale } from './wholesale';

export const ACTIVITIES: Record<string, Activity> = {
  purchases: planPurchases,
  production: planProduction,
  retailSales: planRetailSales,
  wholesale: planWholesale,
  orders: planOrders,
  distribution: planDistribution,
  expenses: planExpenses,
  returns: planReturns,
  review: planReview,
  shifts: planShifts,
  storekeeping: planStorekeeping,
  corrections: planCorrections,
};
