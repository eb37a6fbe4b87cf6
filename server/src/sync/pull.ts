import { toInstant } from '@loafbook/core/calendar';
import type { PullQuery, PullResponse } from '@loafbook/core/sync/protocol';

import type { Services } from '../services';
import type { MemberContext } from '../store/accountStore';
import { calculateViewHash, decodeCursor, encodeCursor } from './cursor';
import { readLogPage } from './logPage';
import { DEFAULT_PAGE_LIMITS, type Page, type PageLimits } from './page';
import { readSnapshotPage, startSnapshot } from './snapshot';

function toResponse({ member, head }: MemberContext, { changes, ...state }: Page): PullResponse {
  const cursor = encodeCursor({ ...state, viewHash: calculateViewHash(member) }, head.epoch);
  const response = { changes, cursor, more: state.more };
  const backlog = head.position.sequence - state.position.sequence;
  return backlog > 0 && !state.snapshot ? { ...response, backlog } : response;
}

/** `isIdle` means that the response would tell the device nothing new. */
async function readResponse(
  { store, clock }: Services,
  context: MemberContext,
  { since = '', oldestQueuedId }: PullQuery,
  limits: PageLimits
): Promise<{ response: PullResponse; isIdle: boolean }> {
  const { member, bakery, head } = context;
  const reader = store.bakeries.getReader(bakery.id);
  const cursor = decodeCursor(since, head.epoch);

  if (cursor?.viewHash === calculateViewHash(member)) {
    const page = cursor.snapshot
      ? await readSnapshotPage(reader, context, cursor.position, cursor.snapshot, limits)
      : await readLogPage(reader, context, cursor.position, limits);
    if (page) {
      const isIdle = page.changes.length === 0 && !page.more && !cursor.more;
      return { response: toResponse(context, page), isIdle };
    }
  }

  const progress = startSnapshot(bakery, toInstant(clock.now()), oldestQueuedId);
  const firstPage = await readSnapshotPage(reader, context, head.position, progress, limits);
  return { response: { ...toResponse(context, firstPage), reset: true }, isIdle: false };
}

/**
 * Reads the next page. With `query.wait`, an idle response is held until a change that the member
 * may see, or until `signal` aborts. Each read authenticates again, so a sign-out or a change of
 * role takes effect during the wait.
 */
export async function pullChanges(
  services: Services,
  authenticateRequest: () => Promise<MemberContext>,
  query: PullQuery,
  signal: AbortSignal,
  limits: PageLimits = DEFAULT_PAGE_LIMITS
): Promise<PullResponse> {
  const context = await authenticateRequest();
  let result = await readResponse(services, context, query, limits);

  while (query.wait && result.isIdle && !signal.aborted) {
    // Subscribing before the read ensures that no commit falls between the two.
    const nextCommit = services.store.bakeries.waitForCommit(context.bakery.id, signal);
    const since = result.response.cursor;
    result = await readResponse(services, await authenticateRequest(), { ...query, since }, limits);
    if (result.isIdle) await nextCommit;
  }
  return { ...result.response, serverTime: toInstant(services.clock.now()) };
}
