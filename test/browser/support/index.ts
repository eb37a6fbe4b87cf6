export { expect } from '@playwright/test';

export { countTaps } from './countTaps';
export { test } from './fixtures';
export { blockSync, goOffline, goOnline, unblockSync } from './network';
export { allowConsoleError } from './pageErrors';
export { signInOnPage, submitCode, submitEmail } from './signIn';
export { PHONE_VIEWPORT, WIDE_VIEWPORT } from './viewports';
