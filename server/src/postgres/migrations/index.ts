// The registry of migrations. They run forward only, in name order; a released one never changes.
import { accountsAndSync } from './0001-accountsAndSync';
import { stock } from './0002-stock';
import { recipesAndProduction } from './0003-recipesAndProduction';
import { salesAndFinance } from './0004-salesAndFinance';
import { review } from './0005-review';
import { approvals } from './0006-approvals';
import { photos } from './0007-photos';
import { customersAndCash } from './0008-customersAndCash';
import { distribution } from './0009-distribution';
import { summaries } from './0010-summaries';
import { orders } from './0011-orders';
import { rollups } from './0012-rollups';
import { repaymentVoids } from './0013-repaymentVoids';
import { saleShifts } from './0014-saleShifts';

export const MIGRATIONS: Record<string, string> = {
  '0001-accountsAndSync': accountsAndSync,
  '0002-stock': stock,
  '0003-recipesAndProduction': recipesAndProduction,
  '0004-salesAndFinance': salesAndFinance,
  '0005-review': review,
  '0006-approvals': approvals,
  '0007-photos': photos,
  '0008-customersAndCash': customersAndCash,
  '0009-distribution': distribution,
  '0010-summaries': summaries,
  '0011-orders': orders,
  '0012-rollups': rollups,
  '0013-repaymentVoids': repaymentVoids,
  '0014-saleShifts': saleShifts,
};
