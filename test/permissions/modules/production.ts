import type { BaseBakery } from '../baseBakery';
import { MANAGERS, PRODUCTION_STAFF, type ModulePolicy } from '../policy';

const roles = PRODUCTION_STAFF;

/** Half a batch, so that the flour that leaves the store differs from the recipe's quantity. */
function buildRun({ recipeId, outletId }: BaseBakery) {
  return { recipeId, outletId, batches: 0.5 };
}

function buildBake(bakery: BaseBakery) {
  return { ...buildRun(bakery), outputs: [{ itemId: bakery.loafId, units: 45 }] };
}

function startRun(bakery: BaseBakery) {
  return bakery.owner.saveRecord('run.start', buildRun(bakery));
}

export const productionPolicy: ModulePolicy = {
  rows: {
    productionRun: {
      roles,
      fields: `id recipeId outletId batches plannedDay inputs stage stageChangedAt
        startedBy startedAt packedBy
        packedAt finishedAt`,
      restrictedFields: { costTotal: MANAGERS },
    },
    runOutput: {
      roles,
      fields: 'id runId productItemId expected actual ordinal',
      restrictedFields: { costShare: MANAGERS },
    },
  },
  records: {
    'run.start': { roles, buildData: buildRun },
    'run.bake': { roles, buildData: buildBake },
    'run.cancel': {
      roles,
      buildData: async (bakery) => ({ runId: await startRun(bakery), reason: 'Wrong recipe' }),
    },
    'run.correct': {
      roles: MANAGERS,
      buildData: async (bakery) => ({
        runId: await bakery.owner.saveRecord('run.bake', buildBake(bakery)),
        outputs: [{ itemId: bakery.loafId, units: 46 }],
        reason: 'Miscounted',
      }),
    },
    'run.advance': {
      roles,
      buildData: async (bakery) => ({ runId: await startRun(bakery), to: 'baking' }),
    },
    'run.pack': {
      roles,
      async buildData(bakery) {
        const runId = await startRun(bakery);
        await bakery.owner.saveRecord('run.advance', { runId, to: 'baking' });
        await bakery.owner.saveRecord('run.advance', { runId, to: 'packaging' });
        return { runId, outputs: [{ itemId: bakery.loafId, units: 45 }] };
      },
    },
  },
};
