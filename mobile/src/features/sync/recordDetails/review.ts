import type { Books } from '@loafbook/core/books/books';

import { getUserName } from '../../shared/names';
import type { DetailBuilders, RecordDetails } from './types';

function describeAuthor({ rejectionId }: { rejectionId: string }, books: Books): RecordDetails {
  const rejection = books.getRow('rejection', rejectionId);
  return { subtitle: rejection && getUserName(books, rejection.userId) };
}

export const reviewDetails = {
  'review.settle': () => ({}),
  'review.accept': describeAuthor,
  'review.dismiss': describeAuthor,
} satisfies Partial<DetailBuilders>;
