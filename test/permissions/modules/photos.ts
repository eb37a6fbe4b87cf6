import { JPEG_BASE64 } from '../../support/sampleJpeg';
import { savePhoto } from '../../support/savePhoto';
import { ALL_ROLES, STORE_STAFF, type ModulePolicy } from '../policy';

export const photosPolicy: ModulePolicy = {
  rows: { photo: { roles: [], fields: 'id jpegBase64' } },
  records: {
    'item.setPhoto': {
      roles: STORE_STAFF,
      buildData: ({ loafId }) => ({ itemId: loafId, jpegBase64: JPEG_BASE64 }),
    },
  },
  routes: {
    'GET /items/:itemId/photos/:recordId': {
      roles: ALL_ROLES,
      sendRequest: async ({ client }, { owner, loafId }) =>
        client.get(await savePhoto(owner, loafId)),
    },
  },
};
