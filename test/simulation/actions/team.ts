import { ROLES } from '@loafbook/core/permissions';
import { OUTLET_KINDS } from '@loafbook/core/team/tables';

import { pickOutletId, type Actions } from './action';

const TIME_ZONES = ['Africa/Lagos', 'America/Los_Angeles', 'Asia/Kathmandu'];

export const teamActions = {
  'bakery.update': {
    weight: 2,
    buildData: ({ runtime: { random } }) => ({
      name: random.word(),
      timeZone: random.pickone(TIME_ZONES),
      minMarginPercent: random.integer({ min: 0, max: 99 }),
      maxDiscountPercent: random.integer({ min: 0, max: 100 }),
    }),
  },

  'outlet.save': {
    weight: 1,
    buildData(context) {
      const { random, createId } = context.runtime;
      const outletId = random.bool() ? createId() : pickOutletId(context);
      return { outletId, name: random.word(), kind: random.pickone([...OUTLET_KINDS]) };
    },
  },

  'member.update': {
    weight: 8,
    buildData(context) {
      const {
        runtime: { random },
        books,
        founderId,
      } = context;
      const members = books.listRows('member').filter(({ id }) => id !== founderId);
      const { id: memberId, active } = random.pickone(members);
      if (!active) return { memberId, active: true };
      return random.pickone([
        { memberId, role: random.pickone([...ROLES]) },
        { memberId, outletId: random.pickone([null, pickOutletId(context)]) },
        { memberId, active: false },
      ]);
    },
  },

  'member.rename': {
    weight: 1,
    buildData: ({ runtime }) => ({ name: runtime.random.word() }),
  },
} satisfies Partial<Actions>;
