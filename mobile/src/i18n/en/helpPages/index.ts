import alerts from './alerts.json';
import auditLog from './auditLog.json';
import bankCheck from './bankCheck.json';
import customers from './customers.json';
import deliveries from './deliveries.json';
import expenses from './expenses.json';
import exporting from './exporting.json';
import imports from './imports.json';
import insights from './insights.json';
import losses from './losses.json';
import movements from './movements.json';
import offline from './offline.json';
import orders from './orders.json';
import override from './override.json';
import photos from './photos.json';
import plan from './plan.json';
import prices from './prices.json';
import production from './production.json';
import recipes from './recipes.json';
import reports from './reports.json';
import returns from './returns.json';
import review from './review.json';
import sharedPhone from './sharedPhone.json';
import shift from './shift.json';
import start from './start.json';
import stock from './stock.json';
import team from './team.json';
import till from './till.json';
import trip from './trip.json';
import valuation from './valuation.json';
import vans from './vans.json';

export const helpPages = {
  alerts,
  auditLog,
  bankCheck,
  customers,
  deliveries,
  expenses,
  exporting,
  imports,
  insights,
  losses,
  movements,
  offline,
  orders,
  override,
  photos,
  plan,
  prices,
  production,
  recipes,
  reports,
  returns,
  review,
  sharedPhone,
  shift,
  start,
  stock,
  team,
  till,
  trip,
  valuation,
  vans,
};
