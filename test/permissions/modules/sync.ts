import { ALL_ROLES, type ModulePolicy } from '../policy';

export const syncPolicy: ModulePolicy = {
  routes: {
    'GET /sync': {
      roles: ALL_ROLES,
      sendRequest: async ({ client }) => (await client.pullAll()).pages,
    },
    'POST /sync/push': { roles: ALL_ROLES, sendRequest: ({ client }) => client.pushRecords([]) },
  },
};
