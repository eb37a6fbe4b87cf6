import { createBakery, signIn } from '../../../dev/api/accounts';
import type { ModulePolicy } from '../policy';

export const accountsPolicy: ModulePolicy = {
  routes: {
    'GET /health': { roles: 'anyAccount', sendRequest: ({ client }) => client.get('/health') },
    'POST /auth/sign-in': {
      roles: 'anyAccount',
      sendRequest: ({ client }, { server }) => signIn(server, client.identity.email),
    },
    'POST /auth/sign-out': {
      roles: 'anyAccount',
      async sendRequest({ client }, { server }) {
        const secondSession = await signIn(server, client.identity.email);
        return secondSession.client.post('/auth/sign-out');
      },
    },
    'GET /memberships': {
      roles: 'anyAccount',
      sendRequest: ({ client }) => client.get('/memberships'),
    },
    'POST /bakeries': {
      roles: 'anyAccount',
      sendRequest: ({ client }) =>
        client.post('/bakeries', { name: 'Second', outletName: 'Store' }),
    },
    'POST /invites/redeem': {
      roles: 'anyAccount',
      async sendRequest({ client }, { server }) {
        const { owner } = await createBakery(server);
        const { code } = await owner.post<{ code: string }>('/invites', { role: 'cashier' });
        return client.post('/invites/redeem', { code });
      },
    },
  },
};
