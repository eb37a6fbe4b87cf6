import type { Books } from '@loafbook/core/books/books';
import { redactRow } from '@loafbook/core/books/visibility';
import { buildPhotoUrl } from '@loafbook/core/photos/setItemPhoto';
import type { Photo, PhotoResponse } from '@loafbook/core/photos/tables';
import { idSchema } from '@loafbook/core/schemas';
import type { Member } from '@loafbook/core/team/tables';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { authenticateMember } from '../accounts/authentication';
import { queryBooks } from '../books/lazyBooks';
import { ApiError, parseRequest } from '../http/apiError';
import type { Services } from '../services';

const paramsSchema = z.object({ itemId: idSchema, recordId: idSchema });

function findVisiblePhoto(
  books: Books,
  viewer: Member,
  { itemId, recordId }: z.output<typeof paramsSchema>
): Photo | undefined {
  const item = books.getRow('item', itemId);
  const photoUrl = item && redactRow(viewer, 'item', item)?.photoUrl;
  return photoUrl === buildPhotoUrl(itemId, recordId) ? books.getRow('photo', itemId) : undefined;
}

export function registerPhotoRoutes(app: FastifyInstance, services: Services): void {
  app.get('/items/:itemId/photos/:recordId', async (request): Promise<PhotoResponse> => {
    const { bakery, member } = await authenticateMember(services, request);
    const params = parseRequest(paramsSchema, request.params);
    const photo = await services.store.bakeries.readConsistently(bakery.id, (reader) =>
      queryBooks(reader, (books) => findVisiblePhoto(books, member, params))
    );
    if (!photo) {
      throw new ApiError('not_found', `Item ${params.itemId} has no photo ${params.recordId}`);
    }
    return { jpegBase64: photo.jpegBase64 };
  });
}
