import { listTimeZoneOptions } from './timeZoneOptions';

test.each([
  ['Africa/Lagos', 'Lagos', 'Nigeria'],
  ['Africa/Accra', 'Accra', 'Ghana'],
  ['Africa/Dar_es_Salaam', 'Dar es Salaam', 'Tanzania'],
])('%s is listed as %s in %s', (value, label, country) => {
  expect(listTimeZoneOptions('UTC')).toContainEqual({
    value,
    label,
    description: `${country} · ${value}`,
  });
});

test('the current zone is first, even if it names no city', () => {
  expect(listTimeZoneOptions('UTC')[0]?.value).toBe('UTC');
});
