// The behaviour of the API that every Store must support. Nothing here may depend on PostgreSQL.
import type { Store } from '@loafbook/server/store/store';

import { startServerOnStore, type TestServer } from '../support/testServer';
import { describeApprovals } from './approvals';
import { describeBakeries } from './bakeries';
import { describeChangedAccess } from './changedAccess';
import { describeCreditAndReturns } from './creditAndReturns';
import { describeExports } from './exports';
import { describeHistory } from './history';
import { describeLateRecords } from './lateRecords';
import { describePhotos } from './photos';
import { describePull } from './pull';
import { describePush } from './push';
import { describeRejections } from './rejections';
import { describePastStock } from './pastStock';
import { describeReports } from './reports';
import { describeSignIn } from './signIn';
import { describeSnapshot } from './snapshot';
import { describeOpenInvites, describeSyncTimes, describeTimeZoneChange } from './team';
import { describeTotals } from './totals';
import { describeWorkedDay } from './workedDay';

export function describeApiContract(openStore: () => Promise<Store>) {
  let server: TestServer;
  const getServer = () => server;

  beforeAll(async () => {
    server = await startServerOnStore(await openStore());
  });
  afterEach(() => jest.restoreAllMocks());
  afterAll(async () => {
    await server.close();
    await server.store.close();
  });

  describe('sign-in', () => describeSignIn(getServer));
  describe('bakeries and invites', () => describeBakeries(getServer));
  describe('open invites', () => describeOpenInvites(getServer));
  describe('sync times', () => describeSyncTimes(getServer));
  describe('time zone change', () => describeTimeZoneChange(getServer));
  describe('push', () => describePush(getServer));
  describe('rejections', () => describeRejections(getServer));
  describe('approvals', () => describeApprovals(getServer));
  describe('late records', () => describeLateRecords(getServer));
  describe('credit and returns', () => describeCreditAndReturns(getServer));
  describe('changed access', () => describeChangedAccess(getServer));
  describe('photos', () => describePhotos(getServer));
  describe('pull', () => describePull(getServer));
  describe('snapshot', () => describeSnapshot(getServer));
  describe('history', () => describeHistory(getServer));
  describe('exports', () => describeExports(getServer));
  describe('reports', () => describeReports(getServer));
  describe('sums of totals', () => describeTotals(getServer));
  describe('stock on a past day', () => describePastStock(getServer));
  describe('a worked day', () => describeWorkedDay(getServer));
}
