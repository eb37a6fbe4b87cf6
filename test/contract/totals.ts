import type { Books } from '@loafbook/core/books/books';
import type { TotalKind } from '@loafbook/core/finance/tables';
import { sumTotals, TOTAL_DIMENSIONS, type TotalsQuery } from '@loafbook/core/finance/totalsQuery';

import type { MemberClient } from '../../dev/api/memberClient';
import { ALL_DAYS } from '../support/stockedBakery';
import type { GetServer } from './context';
import { createWorkedDayBakery } from './workedDayBakery';
import { pushWorkedDay } from './workedDayRecords';

export function describeTotals(getServer: GetServer) {
  let owner: MemberClient;
  let books: Books;

  async function fetchSums(query: TotalsQuery) {
    const parameters = { ...query, groupFields: query.groupFields.join() };
    return (await owner.get<{ sums: object[] }>('/reports/totals', parameters)).sums;
  }

  async function expectEqualSums(query: TotalsQuery) {
    const deviceSums = sumTotals(books, query);
    expect(deviceSums).not.toEqual([]);
    expect(new Set(await fetchSums(query))).toEqual(new Set(deviceSums));
  }

  beforeAll(async () => {
    const bakery = await createWorkedDayBakery(getServer());
    await pushWorkedDay(getServer(), bakery);
    ({ owner } = bakery);
    ({ books } = await owner.pullAll());
  });

  describe.each(Object.keys(TOTAL_DIMENSIONS) as TotalKind[])('%s', (kind) => {
    it('has equal sums on a device and the server for every grouping', async () => {
      const dimensions = TOTAL_DIMENSIONS[kind];
      for (const groupFields of [[], dimensions, ...dimensions.map((field) => [field])]) {
        await expectEqualSums({ kind, ...ALL_DAYS, groupFields } as TotalsQuery);
      }
    });

    it('has equal sums on a device and the server for one day at one outlet', async () => {
      const { day, outletId } = books.listRows(kind).find((total) => total.outletId)!;
      await expectEqualSums({ kind, from: day, to: day, outletId: outletId!, groupFields: [] });
    });
  });

  it('returns no sum for a range without totals', async () => {
    const range = { from: '2020-01-01', to: '2020-01-02' };
    expect(await fetchSums({ kind: 'dailyTotal', ...range, groupFields: [] })).toEqual([]);
  });

  it.each([
    { kind: 'member', groupFields: 'day' },
    { kind: 'dailyTotal', groupFields: 'category' },
  ])('refuses the query %j', async (query) => {
    const request = owner.get('/reports/totals', { ...ALL_DAYS, ...query });
    await expect(request).rejects.toThrow('400 invalid_request');
  });
}
