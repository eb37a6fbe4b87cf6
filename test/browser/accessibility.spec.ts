// Runs axe on every route, with the sample bakery's rows. Each route is opened on one display only,
// to keep the suite short.
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { DAY_MS } from '@loafbook/core/calendar';

import { openSampleBakery } from '../../dev/sample/openSampleBakery';
import { seedSampleBakery } from '../../dev/sample/seedSampleBakery';
import { getStaffEmail } from '../../dev/sample/staff';
import { test as baseTest, expect, PHONE_VIEWPORT, signInOnPage, WIDE_VIEWPORT } from './support';
import { findSeriousViolations } from './support/axe';
import { openRoute } from './support/openRoute';
import { ROUTE_EXAMPLES } from './support/routeExamples';
import { selectSampleRowIds, type SampleRowIds } from './support/sampleRowIds';

const APP_DIRECTORY = path.resolve(__dirname, '../../mobile/app');

/** Long enough for a closed trip and a repayment. */
const HISTORY_MS = 3 * DAY_MS;

const DISPLAYS = [
  { colorScheme: 'light', viewport: WIDE_VIEWPORT },
  { colorScheme: 'dark', viewport: PHONE_VIEWPORT },
  { colorScheme: 'light', viewport: PHONE_VIEWPORT },
  { colorScheme: 'dark', viewport: WIDE_VIEWPORT },
] as const;

const test = baseTest.extend<object, { rowIds: SampleRowIds }>({
  rowIds: [
    async ({ server }, provideFixture) => {
      await seedSampleBakery(server, server.database.url, HISTORY_MS);
      await provideFixture(selectSampleRowIds((await openSampleBakery(server)).books));
    },
    { scope: 'worker' },
  ],
});

// In one worker, so that the sample bakery is seeded once.
test.describe.configure({ mode: 'default' });

/** Returns paths such as "/bake/[runId]". */
function listRoutes() {
  return readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.tsx') && !/_layout|\+not-found/.test(fileName))
    .map((fileName) => `/${fileName.replace(/\(tabs\)\/|\/?index|\.tsx/g, '')}`);
}

/** A static route takes precedence over one with a parameter, as in the router. */
function findRoute(routes: string[], url: string) {
  const pathname = url.split('?')[0]!;
  return (
    routes.find((route) => route === pathname) ??
    routes.find((route) => new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`).test(pathname))
  );
}

test('ROUTE_EXAMPLES has a URL of every route', () => {
  const routes = listRoutes();
  const coveredRoutes = ROUTE_EXAMPLES.flatMap(({ urls }) =>
    urls.map((url) => findRoute(routes, url))
  );
  expect(routes.filter((route) => !coveredRoutes.includes(route))).toEqual([]);
});

ROUTE_EXAMPLES.forEach(({ name, role, urls }, index) => {
  test(`the ${name} routes have no serious violation`, async ({ openDevice, rowIds, server }) => {
    const page = await openDevice({ ...DISPLAYS[index % DISPLAYS.length], path: '/till' });
    await signInOnPage(page, server, getStaffEmail(role));
    await page.getByRole('heading', { name: 'Till' }).waitFor();
    // The till's sheets need a product in the cart.
    if (role === 'cashier')
      await page
        .getByRole('button', { name: /\d+ left/ })
        .first()
        .click();

    for (const url of urls) {
      await openRoute(
        page,
        url.replace(/:(\w+)/g, (_match, key: keyof SampleRowIds) => rowIds[key])
      );
      expect.soft(await findSeriousViolations(page), url).toEqual([]);
    }
  });
});

test('a picker over a sheet has no serious violation', async ({ openAsRole }) => {
  const page = await openAsRole('owner', { path: '/expenses/new' });
  await page.getByRole('combobox', { name: 'Category' }).click();
  await expect(page.getByRole('option', { name: 'Diesel' })).toBeInViewport();
  expect(await findSeriousViolations(page)).toEqual([]);
});
