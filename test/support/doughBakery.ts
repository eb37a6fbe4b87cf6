import { fromBags, fromNaira, TestBakery, type RecordOptions } from './testBakery';

/** Holds 2 bags of flour at ₦60,000. One mix turns a bag into 50 loaves and 20 buns at ₦200. */
export class DoughBakery extends TestBakery {
  readonly flourId = this.addMaterial();
  readonly loafId = this.addProduct();
  readonly bunId = this.addProduct({ name: 'Bun', retailPrice: fromNaira(200) });
  readonly content = {
    lines: [{ itemId: this.flourId, qty: fromBags(1) }],
    outputs: [
      { itemId: this.loafId, expectedUnits: 50 },
      { itemId: this.bunId, expectedUnits: 20 },
    ],
  };
  readonly recipeId = this.addRecipe(this.content);

  constructor() {
    super();
    this.receiveStock(this.flourId, fromBags(2), fromNaira(60_000));
  }

  editRecipe(changes: Partial<DoughBakery['content']>, options?: RecordOptions) {
    const recipe = { recipeId: this.recipeId, name: 'Dough', batchLabel: '1 mix' };
    return this.submitRecord('recipe.save', { ...recipe, ...this.content, ...changes }, options);
  }

  startRun(batches = 1, options?: RecordOptions) {
    const { recipeId, outletId } = this;
    return this.submitRecord('run.start', { recipeId, outletId, batches }, options);
  }

  startRunAtPackaging() {
    const runId = this.startRun();
    this.submitRecord('run.advance', { runId, to: 'baking' });
    this.submitRecord('run.advance', { runId, to: 'packaging' });
    return runId;
  }

  packRun(runId: string, loafCount: number, bunCount: number, options?: RecordOptions) {
    const outputs = [
      { itemId: this.loafId, units: loafCount },
      { itemId: this.bunId, units: bunCount },
    ];
    return this.submitRecord('run.pack', { runId, outputs }, options);
  }
}
