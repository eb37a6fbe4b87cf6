// The time zones to choose from. The list is bundled because Hermes lacks Intl.supportedValuesOf.
import { sortBy } from '@loafbook/core/collections';
import { getAllTimezones, getCountryForTimezone } from 'countries-and-timezones';

import type { PickerOption } from '@/ui';

import { joinDetails } from '../shared/names';

const CITY_ZONE_PATTERN = /^(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

function createOption(timeZone: string): PickerOption {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  const description = joinDetails(getCountryForTimezone(timeZone)?.name, timeZone);
  return { value: timeZone, label: city, description };
}

/** Lists `currentTimeZone` first, then the others by region and city. */
export function listTimeZoneOptions(currentTimeZone: string): PickerOption[] {
  // The library calls a zone deprecated if it links to another, as Africa/Accra does.
  const cityZones = Object.keys(getAllTimezones({ deprecated: true })).filter((timeZone) =>
    CITY_ZONE_PATTERN.test(timeZone)
  );
  const timeZones = new Set([currentTimeZone, ...sortBy(cityZones, (timeZone) => timeZone)]);
  return [...timeZones].map(createOption);
}
