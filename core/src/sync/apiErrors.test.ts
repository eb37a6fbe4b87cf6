import { API_ERROR_STATUSES } from './apiErrors';

test('only a fault of the server or of its services has a 5xx status', () => {
  const serverErrors = Object.entries(API_ERROR_STATUSES).filter(([, status]) => status >= 500);
  expect(serverErrors.map(([code]) => code)).toEqual([
    'internal_error',
    'mail_failed',
    'database_unavailable',
  ]);
});
