// The one permission table. It drives tabs, buttons, what the server accepts and what it sends.

export const ROLES = [
  'owner',
  'manager',
  'storekeeper',
  'production',
  'cashier',
  'driver',
] as const;

export type Role = (typeof ROLES)[number];

const PERMISSIONS = {
  /** Change one's own name and dismiss one's own rejected records. */
  manageSelf: ROLES,
  manageBakery: ['owner'],
  manageTeam: ['owner'],
  setPrices: ['owner'],
  editRecipes: ['owner'],
  /** Override a rule, approve other people's work and settle Review. */
  supervise: ['owner', 'manager'],
  /** Settle the flags of a record that one made or approved. */
  settleOwnFlags: ['owner'],
  /** Product costs, margins, expenses and reports: the full books. */
  readFinance: ['owner', 'manager'],
  addExpenses: ['owner', 'manager'],
  /** Edit items, move stock, and read the audit log and purchase costs. */
  manageStock: ['owner', 'manager', 'storekeeper'],
  /** Quantities of every item at every outlet. */
  readAllStock: ['owner', 'manager', 'storekeeper', 'production'],
  readRecipes: ['owner', 'manager', 'production'],
  runProduction: ['owner', 'manager', 'production'],
  sell: ['owner', 'manager', 'cashier', 'driver'],
  drive: ['owner', 'manager', 'driver'],
  sendStock: ['owner', 'manager', 'storekeeper', 'cashier'],
  /** Accept a dispatch to one's own outlet or trip. */
  acceptStock: ROLES,
  sellAtCounter: ['owner', 'manager', 'cashier'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof PERMISSIONS;

/** The fields of a member that decide access. */
export interface Access {
  role: Role;
  outletId: string | null;
}

export function hasPermission(member: Pick<Access, 'role'>, permission: Permission): boolean {
  const roles: readonly Role[] = PERMISSIONS[permission];
  return roles.includes(member.role);
}

/** Sellers are limited to their own outlet. A cashier who has none may work at any. */
export function canAccessOutlet(member: Access, outletId: string): boolean {
  if (hasPermission(member, 'readAllStock') || member.outletId === outletId) return true;
  return member.outletId === null && hasPermission(member, 'sellAtCounter');
}
