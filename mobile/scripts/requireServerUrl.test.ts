import { requireServerUrl } from './requireServerUrl';

test('accepts an HTTPS address', () => {
  expect(() => requireServerUrl('https://books.example.com')).not.toThrow();
});

test('refuses a missing address', () => {
  expect(() => requireServerUrl(undefined)).toThrow('EXPO_PUBLIC_SERVER_URL is not set');
});

test.each(['http://books.example.com', 'books.example.com'])('refuses %s', (serverUrl) => {
  expect(() => requireServerUrl(serverUrl)).toThrow(`EXPO_PUBLIC_SERVER_URL is "${serverUrl}"`);
});
