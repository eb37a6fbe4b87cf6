import { randomUUID } from 'node:crypto';

import { ALL_ROLES, type ModulePolicy } from '../policy';

const PIN = '4821';

export const approvalsPolicy: ModulePolicy = {
  routes: {
    'POST /auth/pin': {
      roles: ALL_ROLES,
      sendRequest: ({ client }) => client.post('/auth/pin', { pin: PIN }),
    },
    'POST /approvals': {
      roles: ALL_ROLES,
      async sendRequest({ client }, { owner }) {
        await owner.post('/auth/pin', { pin: PIN });
        const record = { id: randomUUID(), type: 'sale.make', data: {}, override: 'Late tray' };
        return client.post('/approvals', { approverId: owner.identity.memberId, pin: PIN, record });
      },
    },
  },
};
