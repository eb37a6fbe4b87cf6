// One trading day whose figures were computed separately, with exact fractions.
import { requireRow, type Books } from '@loafbook/core/books/books';
import { getStaffAccount } from '@loafbook/core/cash/staffAccounts';
import type { ProfitReport } from '@loafbook/core/finance/profitReport';
import type { DebtTotal } from '@loafbook/core/finance/tables';
import { listRunOutputs } from '@loafbook/core/production/outputs';
import { calculateYield, formatYield } from '@loafbook/core/production/yield';
import type { StockReport } from '@loafbook/core/stock/valuation';

import { fromNaira, fromUnits } from '../support/testBakery';
import type { GetServer } from './context';
import { createWorkedDayBakery, type WorkedDayBakery } from './workedDayBakery';
import { pushWorkedDay } from './workedDayRecords';

/** Allows 5 kobo either way, because each ledger row is rounded on its own. */
const closeToNaira = (naira: number) => expect.closeTo(naira * 100, -1);

export function describeWorkedDay(getServer: GetServer) {
  let bakery: WorkedDayBakery;
  let day: Awaited<ReturnType<typeof pushWorkedDay>>;
  let books: Books;

  const getDayReport = <Report>(path: string) =>
    bakery.owner.get<Report>(path, { from: day.date, to: day.date });
  const getProfit = () => getDayReport<ProfitReport>('/reports/profit');
  const getStock = () => bakery.owner.get<StockReport>('/reports/stock');

  beforeAll(async () => {
    bakery = await createWorkedDayBakery(getServer());
    day = await pushWorkedDay(getServer(), bakery);
    ({ books } = await bakery.owner.pullAll());
  });

  it("freezes each run's cost at its start", () => {
    const costs = day.runIds.map((id) => requireRow(books, 'productionRun', id).costTotal);
    expect(costs).toEqual([231_000, 80_000, 80_000, 83_000].map(fromNaira));
  });

  it("sums the driver's closed trip", async () => {
    expect(await getDayReport('/reports/drivers')).toMatchObject({
      drivers: [
        {
          tripCount: 1,
          soldUnits: 130,
          shortUnits: 3,
          cashShort: fromNaira(1500),
          totalShort: fromNaira(5100),
        },
      ],
    });
  });

  it("sums the day's changes in debt", async () => {
    const query = { kind: 'debtTotal', groupFields: 'entryKind', from: day.date, to: day.date };
    const { sums } = await bakery.owner.get<{ sums: DebtTotal[] }>('/reports/totals', query);
    expect(Object.fromEntries(sums.map((sum) => [sum.entryKind, sum.amount]))).toMatchObject({
      sale: fromNaira(49_000),
      return: fromNaira(-4000),
      payment: fromNaira(-12_000),
    });
  });

  it('rates the night run amber at 94.4%', () => {
    const runYield = calculateYield(listRunOutputs(books, day.runIds[0]!));
    expect([formatYield(runYield), runYield.status]).toEqual(['94.4%', 'amber']);
  });

  it.each([
    [0, [75_122, 15_650]],
    [3, [80_976, 16_870]],
  ])('costs the loaf and bun of the run at index %i at %j kobo', (index, expected) => {
    const outputs = listRunOutputs(books, day.runIds[index]!);
    expect(outputs.map((output) => Math.round(output.costShare! / output.expected))).toEqual(
      expected
    );
  });

  it('raises one low-stock alert, for flour', () => {
    const alerts = books.listRows('alert').filter(({ kind }) => kind === 'low_stock');
    expect(alerts).toMatchObject([{ itemId: bakery.flourId }]);
  });

  it('reports a net loss', async () => {
    expect(await getProfit()).toMatchObject({
      sales: fromNaira(332_600),
      returns: fromNaira(6400),
      revenue: fromNaira(326_200),
      cogs: closeToNaira(230_563.41),
      expenses: fromNaira(43_000),
      netProfit: closeToNaira(-47_940.65),
    });
  });

  it('reports each kind of loss', async () => {
    expect((await getProfit()).losses).toMatchObject({
      yield: closeToNaira(13_643.09),
      waste: closeToNaira(83_004.88),
      shortage: closeToNaira(2429.27),
      cash: fromNaira(1500),
      issued: 0,
      count: 0,
    });
  });

  it('reports cash flow', async () => {
    expect(await getProfit()).toMatchObject({
      cashIn: fromNaira(293_200),
      netCash: fromNaira(250_200),
      purchases: fromNaira(1_038_000),
    });
  });

  it('reports takings by payment method, net of returns', async () => {
    expect(await getDayReport('/reports/sales')).toMatchObject({
      count: 9,
      payments: {
        cash: fromNaira(168_100),
        transfer: fromNaira(78_100),
        card: fromNaira(35_000),
        credit: fromNaira(45_000),
      },
    });
  });

  it('values the closing stock', async () => {
    expect((await getStock()).totals).toEqual({
      raw: fromNaira(1_211_250),
      packaging: fromNaira(38_750),
      finished: closeToNaira(68_154.47),
      inProduction: 0,
    });
  });

  it('closes with 70 loaves and 68 buns', async () => {
    const { items } = await getStock();
    const quantities = bakery.products.map(
      ({ itemId }) => items.find((item) => item.itemId === itemId)?.qty
    );
    expect(quantities).toEqual([70, 68].map(fromUnits));
  });

  it("keeps the customers' balances", () => {
    const balances = Object.values(bakery.customerIds).map(
      (id) => requireRow(books, 'customer', id).balance
    );
    expect(balances).toEqual([18_000, 15_000, 0].map(fromNaira));
  });

  it('charges the driver 3 loaves at retail and ₦1,500 in cash', () => {
    expect(getStaffAccount(books, bakery.van.client.identity.userId)).toMatchObject({
      shortage: fromNaira(3600),
      cash: fromNaira(1500),
    });
  });
}
