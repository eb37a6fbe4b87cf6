// One action per record type. A type without an action fails the type check.
import type { Actions } from './action';
import { alertActions } from './alerts';
import { cashActions } from './cash';
import { customerActions } from './customers';
import { distributionActions } from './distribution';
import { financeActions } from './finance';
import { importActions } from './imports';
import { orderActions } from './orders';
import { photoActions } from './photos';
import { productionActions } from './production';
import { recipeActions } from './recipes';
import { reviewActions } from './review';
import { salesActions } from './sales';
import { stockActions } from './stock';
import { teamActions } from './team';

export const ACTIONS: Actions = {
  ...teamActions,
  ...reviewActions,
  ...stockActions,
  ...photoActions,
  ...recipeActions,
  ...productionActions,
  ...salesActions,
  ...importActions,
  ...customerActions,
  ...orderActions,
  ...cashActions,
  ...distributionActions,
  ...financeActions,
  ...alertActions,
};
