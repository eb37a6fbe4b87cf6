// Saves the catalogue's items, recipes, customers and van. Existing rows are skipped, so edits stay.
import { convertUnitsToQuantity, ONE_RECIPE_UNIT } from '@loafbook/core/quantity';

import { receiveOpeningStock } from './activities/purchases';
import type { TaskContext } from './activity';
import { convertNairaToMoney } from './catalogue/amounts';
import { CUSTOMERS } from './catalogue/customers';
import { PRODUCTS } from './catalogue/products';
import { RECIPES } from './catalogue/recipes';
import { SUPPLIES } from './catalogue/supplies';
import { VAN } from './outlets';

function saveSupplies({ books, submitRecord }: TaskContext): void {
  for (const supply of Object.values(SUPPLIES)) {
    if (books.getRow('item', supply.id)) continue;
    submitRecord('owner', 'item.save', {
      itemId: supply.id,
      name: supply.name,
      category: supply.category,
      recipeUnit: supply.recipeUnit,
      purchaseUnit: supply.purchaseUnit,
      factor: convertUnitsToQuantity(supply.size),
      costPerPurchaseUnit: convertNairaToMoney(supply.cost),
      reorderLevel: convertUnitsToQuantity(supply.reorderLevel * supply.size),
      retailPrice: supply.resale && convertNairaToMoney(supply.resale.retailPrice),
    });
  }
}

function saveProducts({ books, submitRecord }: TaskContext): void {
  for (const product of Object.values(PRODUCTS)) {
    if (books.getRow('item', product.id)) continue;
    submitRecord('owner', 'item.save', {
      itemId: product.id,
      name: product.name,
      category: 'finished',
      recipeUnit: 'piece',
      purchaseUnit: 'piece',
      factor: ONE_RECIPE_UNIT,
      retailPrice: convertNairaToMoney(product.retailPrice),
      wholesalePrice: convertNairaToMoney(product.wholesalePrice),
    });
  }
}

function saveRecipes({ books, submitRecord }: TaskContext): void {
  for (const { id, name, lines, outputs } of Object.values(RECIPES)) {
    if (books.getRow('recipe', id)) continue;
    submitRecord('owner', 'recipe.save', {
      recipeId: id,
      name,
      batchLabel: '1 mix',
      lines: lines.map(({ itemId, units }) => ({ itemId, qty: convertUnitsToQuantity(units) })),
      outputs: outputs.map(({ itemId, units }) => ({ itemId, expectedUnits: units })),
    });
  }
}

function saveCustomers({ books, submitRecord }: TaskContext): void {
  for (const { id, name, phone, creditLimit, openingBalance = 0 } of CUSTOMERS) {
    if (books.getRow('customer', id)) continue;
    submitRecord('owner', 'customer.save', {
      customerId: id,
      name,
      phone,
      creditLimit: convertNairaToMoney(creditLimit),
      openingBalance: convertNairaToMoney(openingBalance),
    });
  }
}

function saveVan({ books, submitRecord }: TaskContext): void {
  if (books.getRow('outlet', VAN.id)) return;
  submitRecord('owner', 'outlet.save', { outletId: VAN.id, name: VAN.name, kind: 'van' });
}

export function saveCatalogue(context: TaskContext): void {
  saveSupplies(context);
  saveProducts(context);
  saveRecipes(context);
  saveCustomers(context);
  saveVan(context);
  receiveOpeningStock(context);
}
