import { getSampleId } from './ids';

export const OUTLET_NAMES = { store: 'Agege bakehouse', shop: 'Ikeja shop' };

export type OutletKey = keyof typeof OUTLET_NAMES;
export type OutletIds = Record<OutletKey, string>;

/** The store has no such constant, because the server chooses a first outlet's id. */
export const SHOP_ID = getSampleId('outlet', 'shop');

export const VAN = { id: getSampleId('outlet', 'van'), name: 'Ogba van' };
