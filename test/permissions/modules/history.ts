import {
  MANAGERS,
  PRODUCTION_STAFF,
  SELLERS,
  STORE_STAFF,
  type ModulePolicy,
  type RoutePolicy,
} from '../policy';

function createRoutePolicy(kind: string, roles: RoutePolicy['roles']): RoutePolicy {
  return { roles, sendRequest: ({ client }) => client.get(`/history/${kind}`, { limit: 500 }) };
}

export const historyPolicy: ModulePolicy = {
  routes: {
    'GET /history/movement': createRoutePolicy('movement', STORE_STAFF),
    'GET /history/costVersion': createRoutePolicy('costVersion', STORE_STAFF),
    'GET /history/productionRun': createRoutePolicy('productionRun', PRODUCTION_STAFF),
    'GET /reports/yield': {
      roles: MANAGERS,
      sendRequest: ({ client }) =>
        client.get('/reports/yield', { from: '2026-01-01', to: '2026-12-31' }),
    },
    'GET /reports/drivers': {
      roles: MANAGERS,
      sendRequest: ({ client }) =>
        client.get('/reports/drivers', { from: '2026-01-01', to: '2026-12-31' }),
    },
    'GET /history/sale': createRoutePolicy('sale', SELLERS),
    'GET /history/customerEntry': createRoutePolicy('customerEntry', SELLERS),
    'GET /history/expense': createRoutePolicy('expense', MANAGERS),
    'GET /history/shift': createRoutePolicy('shift', SELLERS),
    'GET /history/trip': createRoutePolicy('trip', [...MANAGERS, 'driver']),
    'GET /history/loss': createRoutePolicy('loss', MANAGERS),
    'GET /history/staffEntry': createRoutePolicy('staffEntry', SELLERS),
    'GET /history/payment': createRoutePolicy('payment', MANAGERS),
  },
};
