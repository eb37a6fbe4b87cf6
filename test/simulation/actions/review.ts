import type { ActionContext, Actions } from './action';

function pickOpenRejection({ runtime, books }: ActionContext) {
  const rejection = runtime.pickElement(
    books.listRows('rejection').filter((row) => !row.settledAt)
  );
  return rejection && { rejectionId: rejection.id };
}

export const reviewActions = {
  'review.settle': {
    weight: 2,
    buildData({ runtime, books }) {
      const flags = runtime.pickSubset(
        books.listRows('reviewFlag').filter((row) => !row.settledAt)
      );
      return flags.length > 0 ? { flagIds: flags.map(({ id }) => id) } : undefined;
    },
  },
  'review.accept': { weight: 10, buildData: pickOpenRejection },
  'review.dismiss': { weight: 4, buildData: pickOpenRejection },
} satisfies Partial<Actions>;
