import type { SalesReport } from '@loafbook/core/finance/salesReport';
import { hasPermission, ROLES } from '@loafbook/core/permissions';

import { createBakery, inviteMember } from '../../dev/api/accounts';
import { ALL_DAYS, createBakeRecords, createStockedBakery } from '../support/stockedBakery';
import { fromNaira } from '../support/testBakery';
import type { GetServer } from './context';

export function describeReports(getServer: GetServer) {
  it('values stock and dough in production', async () => {
    const bakery = await createStockedBakery(getServer(), 50);
    await bakery.owner.saveRecords(
      createBakeRecords(bakery).filter(({ type }) => type !== 'run.pack')
    );
    expect(await bakery.owner.get('/reports/stock')).toHaveProperty('totals', {
      raw: fromNaira(60_000),
      packaging: 0,
      finished: fromNaira(50 * 1200),
      inProduction: fromNaira(60_000),
    });
  });

  it('reports profit after cost of goods, yield loss and expenses', async () => {
    const bakery = await createStockedBakery(getServer());
    const { owner, createSale, createExpense } = bakery;
    await owner.saveRecords([...createBakeRecords(bakery), createSale(10), createExpense()]);
    expect(await owner.get('/reports/profit', ALL_DAYS)).toMatchObject({
      revenue: fromNaira(10_000),
      cogs: fromNaira(12_000),
      losses: { yield: fromNaira(6000) },
      expenses: fromNaira(500),
      netProfit: fromNaira(-8500),
      netCash: fromNaira(9500),
      purchases: fromNaira(120_000),
    });
  });

  it("sums sales by the bakery's days and hours, both ends included", async () => {
    const { owner, loafId, createSale } = await createStockedBakery(getServer());
    await owner.saveRecords([
      createSale(1, { at: '2024-03-01T23:59:59+01:00' }),
      createSale(2, { at: '2024-03-02T00:00:00+01:00' }),
      createSale(4, { at: '2024-03-03T00:30:00+01:00' }),
      createSale(8, { at: '2024-03-04T00:00:00+01:00' }),
    ]);
    const range = { from: '2024-03-02', to: '2024-03-03' };
    const { hourly, ...report } = await owner.get<SalesReport>('/reports/sales', range);

    const revenue = fromNaira(6000);
    expect(hourly[0]).toEqual({ count: 2, revenue });
    expect(report).toEqual({
      count: 2,
      products: [{ itemId: loafId, units: 6, revenue }],
      payments: { cash: revenue, transfer: 0, card: 0, credit: 0 },
    });
  });

  it('reports zeros for a new bakery', async () => {
    const { owner } = await createBakery(getServer());
    expect(await owner.get('/reports/profit', ALL_DAYS)).toMatchObject({ revenue: 0, netCash: 0 });
    expect(await owner.get('/reports/sales', ALL_DAYS)).toMatchObject({ count: 0, products: [] });
  });

  it('refuses a missing, impossible or reversed range', async () => {
    const { owner } = await createBakery(getServer());
    for (const from of [undefined, '2026-02-30', '2026-04-01']) {
      const request = owner.get('/reports/profit', { from, to: '2026-03-01' });
      await expect(request).rejects.toThrow(/400 invalid_request: "?from/);
    }
  });

  it.each(ROLES.filter((role) => !hasPermission({ role }, 'readFinance')))(
    'forbids every report to the %s role',
    async (role) => {
      const member = await inviteMember(getServer(), (await createBakery(getServer())).owner, role);
      for (const name of ['stock', 'profit', 'sales']) {
        await expect(member.get(`/reports/${name}`, ALL_DAYS)).rejects.toThrow('403 forbidden');
      }
    }
  );
}
