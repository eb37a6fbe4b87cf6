import { listRunsInProgress } from '@loafbook/core/production/stages';
import type { SetupStep } from '@loafbook/core/team/setupProgress';
import { router, type Href } from 'expo-router';

import { getBooks } from '@/state/books';

const STEP_HREFS: Record<SetupStep, Href> = {
  ingredient: '/stock/item/new',
  receipt: '/stock/receive',
  product: '/stock/item/new?category=finished',
  recipe: '/recipes/new',
  run: '/bake/start',
  sale: '/till',
};

/** Opens the screen for `step`. A run that has already started is completed on the board. */
export function openSetupStep(step: SetupStep): void {
  const isRunStarted = step === 'run' && listRunsInProgress(getBooks()).length > 0;
  router.navigate(isRunStarted ? '/bake' : STEP_HREFS[step]);
}
