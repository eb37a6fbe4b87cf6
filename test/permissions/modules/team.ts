import { randomUUID } from 'node:crypto';

import { generateEmail, inviteMember } from '../../../dev/api/accounts';
import type { MemberClient } from '../../../dev/api/memberClient';
import { ALL_ROLES, MANAGERS, OWNER, SELLERS, type ModulePolicy } from '../policy';

const COLLEAGUE_EMAIL = 'marker-colleague@example.com';

function createInvite(client: MemberClient) {
  return client.post<{ id: string; code: string }>('/invites', { role: 'cashier' });
}

export const teamPolicy: ModulePolicy = {
  rows: {
    bakery: {
      roles: ALL_ROLES,
      fields: 'id name address phone currency timeZone createdAt',
      restrictedFields: {
        'minMarginPercent summaryHour summaryStartDay': MANAGERS,
        'maxDiscountPercent defaultCreditLimit': SELLERS,
      },
    },
    outlet: { roles: ALL_ROLES, fields: 'id name kind' },
    member: {
      roles: ALL_ROLES,
      fields: 'id userId name role outletId active',
      restrictedFields: {
        email: (row, viewer) => (row.userId === viewer.userId ? ALL_ROLES : OWNER),
      },
    },
  },
  records: {
    'bakery.update': { roles: OWNER, buildData: () => ({ address: '12 Market Road' }) },
    'outlet.save': {
      roles: OWNER,
      buildData: () => ({ outletId: randomUUID(), name: 'Van', kind: 'van' }),
    },
    'member.update': {
      roles: OWNER,
      async buildData({ server, owner }) {
        const { identity } = await inviteMember(server, owner, 'cashier');
        return { memberId: identity.memberId, role: 'manager' };
      },
    },
    'member.rename': { roles: ALL_ROLES, buildData: (_bakery, { role }) => ({ name: role }) },
  },
  routes: {
    'POST /invites': {
      roles: OWNER,
      sendRequest: ({ client }) => createInvite(client),
    },
    'GET /invites': { roles: OWNER, sendRequest: ({ client }) => client.get('/invites') },
    'POST /invites/revoke': {
      roles: OWNER,
      async sendRequest({ client }, { owner }) {
        const { id: inviteId } = await createInvite(owner);
        return client.post('/invites/revoke', { inviteId });
      },
    },
    'POST /invites/mail': {
      roles: OWNER,
      async sendRequest({ client }, { owner }) {
        const { code } = await createInvite(owner);
        return client.post('/invites/mail', { code, email: generateEmail() });
      },
    },
    'GET /members/sync-times': {
      roles: MANAGERS,
      sendRequest: ({ client }) => client.get('/members/sync-times'),
    },
  },
  markers: { "a colleague's email": { value: COLLEAGUE_EMAIL, roles: OWNER } },
  writeExtraRows: ({ server, owner }) =>
    inviteMember(server, owner, 'cashier', { email: COLLEAGUE_EMAIL }),
};
