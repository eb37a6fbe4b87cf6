// Initialises i18next with one catalogue, composed from a JSON file per module.
// Hermes may lack Intl.PluralRules, so the polyfill loads first.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import account from './en/account.json';
import alerts from './en/alerts.json';
import auditLog from './en/auditLog.json';
import cash from './en/cash.json';
import common from './en/common.json';
import customers from './en/customers.json';
import dashboard from './en/dashboard.json';
import dates from './en/dates.json';
import deliveries from './en/deliveries.json';
import dispatchNote from './en/dispatchNote.json';
import exportWording from './en/exports.json';
import finance from './en/finance.json';
import forms from './en/forms.json';
import help from './en/help.json';
import { helpPages } from './en/helpPages';
import history from './en/history.json';
import imports from './en/imports.json';
import insights from './en/insights.json';
import losses from './en/losses.json';
import lock from './en/lock.json';
import movements from './en/movements.json';
import navigation from './en/navigation.json';
import orders from './en/orders.json';
import override from './en/override.json';
import photos from './en/photos.json';
import planning from './en/planning.json';
import prices from './en/prices.json';
import production from './en/production.json';
import receipts from './en/receipts.json';
import recipes from './en/recipes.json';
import refusals from './en/refusals.json';
import reports from './en/reports.json';
import returns from './en/returns.json';
import review from './en/review.json';
import sales from './en/sales.json';
import salesHistory from './en/salesHistory.json';
import settings from './en/settings.json';
import stock from './en/stock.json';
import sync from './en/sync.json';
import team from './en/team.json';
import trip from './en/trip.json';
import valuation from './en/valuation.json';
import vans from './en/vans.json';

const translation = {
  account,
  alerts,
  auditLog,
  cash,
  common,
  customers,
  dashboard,
  dates,
  deliveries,
  dispatchNote,
  exports: exportWording,
  finance,
  forms,
  help,
  helpPages,
  history,
  imports,
  insights,
  losses,
  lock,
  movements,
  navigation,
  orders,
  override,
  photos,
  planning,
  prices,
  production,
  receipts,
  recipes,
  refusals,
  reports,
  returns,
  review,
  sales,
  salesHistory,
  settings,
  stock,
  sync,
  team,
  trip,
  valuation,
  vans,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  // React renders interpolated values as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});

export { i18next };
