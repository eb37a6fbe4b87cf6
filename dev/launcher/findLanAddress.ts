import type { NetworkInterfaceInfo } from 'node:os';

type InterfaceAddress = Pick<NetworkInterfaceInfo, 'address' | 'family' | 'internal'>;

/** Never guesses between several addresses, because one may belong to a VPN or a public network. */
export function findLanAddress(
  interfaces: NodeJS.Dict<InterfaceAddress[]>,
  configuredAddress?: string
): string {
  const addresses = Object.values(interfaces)
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  if (addresses.length === 0) throw new Error('--lan found no IPv4 address other than loopback.');

  const address = configuredAddress ?? (addresses.length === 1 ? addresses[0] : undefined);
  if (address && addresses.includes(address)) return address;
  throw new Error(
    `Set DEV_LAN_ADDRESS, in the environment or .env, to one of: ${addresses.join(', ')}`
  );
}
