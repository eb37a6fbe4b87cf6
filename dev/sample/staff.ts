// The sample bakery's members. The sign-in panel bundles this file, so it must not import Node APIs.
import type { Role } from '@loafbook/core/permissions';

export const STAFF_NAMES: Record<Role, string> = {
  owner: 'Adaeze Okafor',
  manager: 'Tunde Bakare',
  storekeeper: 'Musa Ibrahim',
  production: 'Emeka Nwosu',
  cashier: 'Funke Adeyemi',
  driver: 'Sani Garba',
};

export function getStaffEmail(role: Role): string {
  return `${role}@sunrise.example`;
}
