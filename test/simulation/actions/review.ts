import { pickIds, type ActionContext, type Actions } from './action';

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
      const flagIds = pickIds(
        runtime,
        books.listRows('reviewFlag').filter((row) => !row.settledAt)
      );
      return flagIds && { flagIds };
    },
  },
  'review.accept': { weight: 10, buildData: pickOpenRejection },
  'review.dismiss': { weight: 4, buildData: pickOpenRejection },
} satisfies Partial<Actions>;
