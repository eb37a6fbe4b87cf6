import expenses from './expenses.json';
import offline from './offline.json';
import start from './start.json';
import stock from './stock.json';
import till from './till.json';

export const helpPages = {
  expenses,
  offline,
  start,
  stock,
  till,
};
