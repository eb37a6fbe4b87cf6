import { pickIds, type Actions } from './action';

export const alertActions = {
  'alert.read': {
    weight: 1,
    buildData({ runtime, books }) {
      const alertIds = pickIds(runtime, books.listRows('alert'));
      return alertIds && { alertIds };
    },
  },
} satisfies Partial<Actions>;
