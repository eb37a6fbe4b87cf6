import { downloadArchive } from '../../support/downloadArchive';
import { OWNER, type ModulePolicy } from '../policy';

export const exportsPolicy: ModulePolicy = {
  routes: {
    'POST /exports': { roles: OWNER, sendRequest: ({ client }) => client.post('/exports') },
    'GET /exports/:token/bakery.zip': {
      roles: OWNER,
      sendRequest: ({ client }) => downloadArchive(client),
    },
  },
};
