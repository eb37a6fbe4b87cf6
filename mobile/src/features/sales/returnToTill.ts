import { router } from 'expo-router';

/** Closes every sheet above the till. */
export function returnToTill(): void {
  router.dismissTo('/till');
}
