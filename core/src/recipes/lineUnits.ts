import type { ItemUnits, Quantity } from '../quantity';
import { getEntryUnit, listEntryUnits, type EntryUnit } from '../stock/entryUnits';

/** Picks the unit in which a saved line is edited: "5 kg" and "250 g", never "0.1 bags". */
export function findLineUnit(units: ItemUnits, qty: Quantity): EntryUnit {
  const isExactInTenths = ({ size }: EntryUnit): boolean => (qty * 10) % size === 0;
  const candidates = listEntryUnits(units).filter((unit) => qty >= unit.size);
  return candidates.find(isExactInTenths) ?? getEntryUnit(units, 'recipe');
}
