import { findLanAddress } from './findLanAddress';

const loopback = [{ address: '127.0.0.1', family: 'IPv4' as const, internal: true }];
const wifi = [
  { address: 'fe80::1', family: 'IPv6' as const, internal: false },
  { address: '192.168.1.20', family: 'IPv4' as const, internal: false },
];
const vpn = [{ address: '10.8.0.2', family: 'IPv4' as const, internal: false }];

test('returns the only external IPv4 address', () => {
  expect(findLanAddress({ loopback, wifi })).toBe('192.168.1.20');
});

test('lists the addresses when there are several', () => {
  expect(() => findLanAddress({ wifi, vpn })).toThrow('one of: 192.168.1.20, 10.8.0.2');
});

test('returns the configured address among several', () => {
  expect(findLanAddress({ wifi, vpn }, '10.8.0.2')).toBe('10.8.0.2');
});

test('refuses a configured address that no interface has', () => {
  expect(() => findLanAddress({ wifi }, '192.168.1.99')).toThrow('Set DEV_LAN_ADDRESS');
});

test('fails with only a loopback interface', () => {
  expect(() => findLanAddress({ loopback })).toThrow('no IPv4 address');
});
