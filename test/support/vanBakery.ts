import { calculateExpectedCash } from '@loafbook/core/cash/shifts';
import { getStaffAccount } from '@loafbook/core/cash/staffAccounts';
import type { RecordData } from '@loafbook/core/records/registry';

import { ShopBakery } from './shopBakery';
import { fromNaira, type RecordOptions } from './testBakery';

export const AS_DRIVER = { role: 'driver' } as const;

type LoadFields = Partial<RecordData<'trip.dispatch'>>;

interface Declaration {
  units: number;
  damagedUnits?: number;
  naira: number;
}

/** A shop with a van, which the driver takes out with loaves. */
export class VanBakery extends ShopBakery {
  readonly vanId = this.addOutlet('van');

  buildLoad(units: number, fields?: LoadFields) {
    return {
      fromOutletId: this.outletId,
      vanId: this.vanId,
      driverId: this.getMember('driver').id,
      lines: [{ itemId: this.loafId, units }],
      ...fields,
    };
  }

  loadVan(units: number, fields?: LoadFields, options?: RecordOptions) {
    return this.submitRecord('trip.dispatch', this.buildLoad(units, fields), options);
  }

  /** Loads the van and accepts the load. Returns the trip's id. */
  startTrip(units: number, fields?: LoadFields) {
    const tripId = this.loadVan(units, fields);
    this.submitRecord('trip.accept', { tripId }, AS_DRIVER);
    return tripId;
  }

  sellFromVan(tripId: string, units: number, options?: RecordOptions) {
    const fields = { outletId: this.vanId, mode: 'van', tripId } as const;
    return this.sellLoaves(units, fields, { ...AS_DRIVER, ...options });
  }

  closeTrip(tripId: string, { naira, ...leftover }: Declaration, options?: RecordOptions) {
    const returned = [{ itemId: this.loafId, ...leftover }];
    const data = { tripId, returned, cashHandedIn: fromNaira(naira) };
    this.submitRecord('trip.close', data, { ...AS_DRIVER, ...options });
  }

  getExpectedCash(tripId: string) {
    return calculateExpectedCash(this.getRow('shift', tripId));
  }

  getDriverAccount() {
    return getStaffAccount(this.books, this.getMember('driver').userId);
  }
}
