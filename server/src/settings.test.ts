import { parseSettings, settingsSchema } from './settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/loafbook',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'no-reply@example.com',
};

const parseWith = (overrides: object) =>
  parseSettings(settingsSchema, { ...REQUIRED_SETTINGS, ...overrides });

it('names every missing setting', () => {
  expect(() => parseSettings(settingsSchema, {})).toThrow(
    /DATABASE_URL: Required.*SMTP_URL: Required.*MAIL_FROM: Required/
  );
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/loafbook', 'Must start with postgres://'],
  ['DATABASE_URL', 'postgres://user:pass#word@localhost/loafbook', 'Must be a valid URL'],
  ['SMTP_URL', 'smtps://user:pass/word@localhost', 'Must be a valid URL'],
  ['PORT', 'http', 'Must be an integer from 0 to 65535'],
  ['PORT', '70000', 'Must be an integer from 0 to 65535'],
  ['TRUSTED_PROXIES', 'true', 'Must list IP addresses or CIDR ranges'],
])('refuses %s=%s', (name, value, message) => {
  expect(() => parseWith({ [name]: value })).toThrow(`${name}: ${message}`);
});

it('treats a blank setting as unset', () => {
  expect(parseWith({ PORT: '', TRUSTED_PROXIES: '' })).toEqual(parseWith({}));
});

it('accepts a list of proxy addresses and ranges', () => {
  const TRUSTED_PROXIES = '127.0.0.1, ::1,10.0.0.0/8';
  expect(parseWith({ TRUSTED_PROXIES })).toMatchObject({ TRUSTED_PROXIES });
});
