import { isExtraYield } from '@loafbook/core/finance/lossReport';
import type { LossCause } from '@loafbook/core/finance/tables';

import { i18next } from '@/i18n';

export function describeCause(cause: LossCause, amount: number): string {
  return i18next.t(isExtraYield(cause, amount) ? 'losses.extraYield' : `losses.causes.${cause}`);
}
