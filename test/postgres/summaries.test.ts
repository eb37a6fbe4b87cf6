import {
  addDays,
  DAY_MS,
  DEFAULT_TIME_ZONE,
  getDayStart,
  getLocalDay,
  HOUR_MS,
  toInstant,
} from '@loafbook/core/calendar';
import type { Mail } from '@loafbook/server/mail/mailer';
import { openPostgresStore } from '@loafbook/server/postgres/postgresStore';
import { buildServer } from '@loafbook/server/buildServer';
import type { Store } from '@loafbook/server/store/store';
import { RETRY_DELAY_MS, sendDueSummaries } from '@loafbook/server/summaries/sendDueSummaries';

import { inviteMember } from '../../dev/api/accounts';
import {
  createBakeRecords,
  createStockedBakery,
  updateMember,
  type StockedBakery,
} from '../support/stockedBakery';
import { startTestServer, type PostgresTestServer } from '../support/testServer';

const SUMMARY_HOUR = 20;
const sendMail = jest.fn<Promise<void>, [Mail]>();
const mailer = { sendMail };

let server: PostgresTestServer;
let secondStore: Store;
let bakery: StockedBakery;

const listMails = () => sendMail.mock.calls.map(([mail]) => mail);
const setSummaryHour = (summaryHour: number | null) =>
  bakery.owner.saveRecord('bakery.update', { summaryHour });

/** Advances the clock, then runs the job concurrently on two connection pools. */
async function runJobsAfter(durationMs: number) {
  const { clock } = server;
  clock.advanceTime(durationMs);
  const context = { logError: jest.fn(), signal: new AbortController().signal };
  await Promise.all(
    [server.store, secondStore].map((store) => sendDueSummaries({ store, mailer, clock }, context))
  );
}

async function failFirstAttempt() {
  await setSummaryHour(SUMMARY_HOUR);
  sendMail.mockRejectedValueOnce(new Error('SMTP connection refused'));
  await runJobsAfter(SUMMARY_HOUR * HOUR_MS);
  expect(sendMail).toHaveBeenCalledTimes(1);
  sendMail.mockClear();
}

beforeAll(async () => {
  server = await startTestServer();
  secondStore = await openPostgresStore(server.database.url, () => undefined);
});

afterAll(async () => {
  await secondStore.close();
  await server.close();
});

// Each test starts at the bakery's midnight.
beforeEach(async () => {
  const nowMs = server.clock.now();
  const tomorrow = addDays(getLocalDay(toInstant(nowMs), DEFAULT_TIME_ZONE), 1);
  server.clock.advanceTime(Date.parse(getDayStart(tomorrow, DEFAULT_TIME_ZONE)) - nowMs);
  bakery = await createStockedBakery(server);
  sendMail.mockReset();
});

afterEach(() => server.database.query('UPDATE bakery SET summary_hour = NULL'));

it('sends nothing by default', async () => {
  await runJobsAfter(2 * DAY_MS);
  expect(listMails()).toEqual([]);
});

it('sends nothing before the chosen hour', async () => {
  await setSummaryHour(SUMMARY_HOUR);
  await runJobsAfter((SUMMARY_HOUR - 1) * HOUR_MS);
  expect(listMails()).toEqual([]);
});

it('sends one mail a day from two servers', async () => {
  await setSummaryHour(SUMMARY_HOUR);
  await runJobsAfter(SUMMARY_HOUR * HOUR_MS);
  await runJobsAfter(HOUR_MS);
  expect(listMails()).toHaveLength(1);
  await runJobsAfter(DAY_MS);
  expect(listMails()).toHaveLength(2);
});

it("sends a missed day's figures once when two servers start the next morning", async () => {
  const { owner, createSale, createExpense } = bakery;
  await owner.saveRecords([createSale(3), createExpense(), ...createBakeRecords(bakery)]);
  await setSummaryHour(SUMMARY_HOUR);
  const { clock } = server;
  clock.advanceTime(DAY_MS + 6 * HOUR_MS);
  const firstSend = new Promise((resolve) =>
    sendMail.mockImplementation(async (mail) => resolve(mail))
  );

  const apps = await Promise.all(
    [server.store, secondStore].map((store) => buildServer({ store, mailer, clock }))
  );
  await Promise.all(apps.map((app) => app.ready()));
  await firstSend;
  await Promise.all(apps.map((app) => app.close()));

  expect(listMails()).toHaveLength(1);
  expect(listMails()[0]!.text.split('\n')).toEqual(
    expect.arrayContaining([
      'Revenue: ₦3,000',
      'Expenses: ₦500',
      'Losses: ₦6,000',
      '  Short yield: ₦6,000',
      'Net cash after expenses: ₦2,500',
    ])
  );
});

it('mails only active Owners', async () => {
  const { owner } = bakery;
  await inviteMember(server, owner, 'manager');
  const partner = await inviteMember(server, owner, 'manager');
  await updateMember(server, partner, { role: 'owner' });
  await updateMember(server, await inviteMember(server, owner, 'manager'), {
    role: 'owner',
    active: false,
  });
  await setSummaryHour(SUMMARY_HOUR);
  const { books } = await owner.pullAll();
  await runJobsAfter(SUMMARY_HOUR * HOUR_MS);

  const expected = [owner, partner].map(
    ({ identity }) => books.getRow('member', identity.memberId)!.email
  );
  expect(
    listMails()
      .map(({ to }) => to)
      .sort()
  ).toEqual(expected.sort());
});

it('retries a failed mail until it is sent', async () => {
  await failFirstAttempt();
  await runJobsAfter(RETRY_DELAY_MS);
  await runJobsAfter(RETRY_DELAY_MS);
  expect(listMails()).toHaveLength(1);
});

it('does not retry for an Owner who was deactivated since', async () => {
  await failFirstAttempt();
  await updateMember(server, bakery.owner, { active: false });
  await runJobsAfter(RETRY_DELAY_MS);
  expect(listMails()).toEqual([]);
});

it('does not retry after the mail is turned off', async () => {
  await failFirstAttempt();
  await setSummaryHour(null);
  await runJobsAfter(RETRY_DELAY_MS);
  expect(listMails()).toEqual([]);
});

it("keeps the bakery's name as one line of text", async () => {
  await bakery.owner.saveRecord('bakery.update', {
    name: '<b>Ada</b>\nRevenue: 1',
    summaryHour: SUMMARY_HOUR,
  });
  await runJobsAfter(SUMMARY_HOUR * HOUR_MS);
  const quotedName = expect.stringContaining('"<b>Ada</b> Revenue: 1"');
  expect(listMails()).toEqual([{ to: expect.any(String), subject: quotedName, text: quotedName }]);
});
