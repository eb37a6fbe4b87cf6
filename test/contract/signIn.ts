import { DAY_MS, MINUTE_MS } from '@loafbook/core/calendar';

import { createBakery, generateEmail, requestSignInCode, signIn } from '../../dev/api/accounts';
import { HttpClient } from '../../dev/api/httpClient';
import { startServerOnStore } from '../support/testServer';
import { countFulfilled, type GetServer } from './context';

const INVALID_CODE = { status: 401, code: 'invalid_code' };
const INVALID_TOKEN = { status: 401, code: 'invalid_token' };
const TOKEN_RESTRICTED = { status: 401, code: 'token_restricted' };

export function describeSignIn(getServer: GetServer) {
  const postSignIn = (body: object) => new HttpClient(getServer().url).post('/auth/sign-in', body);

  async function requestCredentials() {
    const email = generateEmail();
    return { email, code: await requestSignInCode(getServer(), email) };
  }

  function sendWrongCodes(email: string, attemptCount: number) {
    const attempts = Array.from({ length: attemptCount }, () => postSignIn({ email, code: '0' }));
    return Promise.allSettled(attempts);
  }

  it('exchanges a mailed code for a token and memberships', async () => {
    const { owner, bakeryId, memberId } = await createBakery(getServer(), { name: 'Ọlá Bread' });
    const account = await signIn(getServer(), owner.identity.email);
    expect(account.memberships).toEqual([
      { bakeryId, bakeryName: 'Ọlá Bread', memberId, role: 'owner' },
    ]);
  });

  it('answers a code request identically whether or not the account exists', async () => {
    const account = await signIn(getServer());
    for (const email of [account.email, generateEmail()]) {
      const response = await fetch(`${getServer().url}/auth/sign-in`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ email }),
      });
      expect([response.status, await response.text()]).toEqual([202, '{}']);
    }
  });

  it('ignores case and spaces in the email and the code', async () => {
    const { email, userId } = await signIn(getServer());
    const code = await requestSignInCode(getServer(), email);
    const body = {
      email: ` ${email.toUpperCase()} `,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    };
    await expect(postSignIn(body)).resolves.toMatchObject({ userId });
  });

  it('names the field of a malformed request', async () => {
    await expect(postSignIn({ email: 'a@example.com\r\nBcc: b@example.com' })).rejects.toThrow(
      '400 invalid_request: email:'
    );
  });

  it('accepts a code once, even from concurrent requests', async () => {
    const credentials = await requestCredentials();
    expect(await countFulfilled([1, 2, 3, 4].map(() => postSignIn(credentials)))).toBe(1);
  });

  it('refuses the code of another email', async () => {
    const [first, second] = [await requestCredentials(), await requestCredentials()];
    await expect(postSignIn({ ...first, code: second.code })).rejects.toMatchObject(INVALID_CODE);
  });

  it('expires a code after ten minutes', async () => {
    const credentials = await requestCredentials();
    getServer().clock.advanceTime(10 * MINUTE_MS);
    await expect(postSignIn(credentials)).rejects.toMatchObject(INVALID_CODE);
  });

  it('accepts the right code after four wrong ones', async () => {
    const credentials = await requestCredentials();
    await sendWrongCodes(credentials.email, 4);
    await expect(postSignIn(credentials)).resolves.toHaveProperty('token');
  });

  it('invalidates a code after five concurrent wrong ones', async () => {
    const credentials = await requestCredentials();
    await sendWrongCodes(credentials.email, 5);
    await expect(postSignIn(credentials)).rejects.toMatchObject(INVALID_CODE);
  });

  it('mails ten codes to one email in fifteen minutes at most', async () => {
    const email = generateEmail();
    expect(await countFulfilled(Array.from({ length: 12 }, () => postSignIn({ email })))).toBe(10);
    await expect(postSignIn({ email })).rejects.toMatchObject({
      status: 429,
      code: 'rate_limited',
    });

    getServer().clock.advanceTime(15 * MINUTE_MS);
    await expect(postSignIn({ email })).resolves.toEqual({});
  });

  it('signs in fifty people from one address at once', async () => {
    expect(await countFulfilled(Array.from({ length: 50 }, () => signIn(getServer())))).toBe(50);
  });

  it('reports a mail failure and keeps the previous code valid', async () => {
    const credentials = await requestCredentials();
    const mailer = { sendMail: () => Promise.reject(new Error('550 Mailbox unavailable')) };
    const failingServer = await startServerOnStore(getServer().store, { mailer });
    const request = requestSignInCode(failingServer, credentials.email).finally(
      failingServer.close
    );

    await expect(request).rejects.toMatchObject({ status: 502, code: 'mail_failed' });
    await expect(postSignIn(credentials)).resolves.toHaveProperty('token');
  });

  it.each<Record<string, string>>([{}, { Authorization: 'Bearer unknown' }])(
    'refuses the headers %j',
    async (headers) => {
      const client = new HttpClient(getServer().url, headers);
      await expect(client.get('/sync')).rejects.toMatchObject(INVALID_TOKEN);
    }
  );

  it('revokes only the token that signs out', async () => {
    const first = await signIn(getServer());
    const second = await signIn(getServer(), first.email);
    await first.client.post('/auth/sign-out');

    await expect(first.client.get('/memberships')).rejects.toMatchObject(INVALID_TOKEN);
    await expect(second.client.get('/memberships')).resolves.toEqual({ memberships: [] });
  });

  it('lets a token do nothing but push after a push-only sign-out', async () => {
    const { owner, outletId } = await createBakery(getServer());
    await owner.post('/auth/sign-out', { pushOnly: true });
    const record = owner.createRecord('outlet.save', { outletId, name: 'Shop', kind: 'store' });

    expect(await owner.pushRecords([record])).toMatchObject([{ status: 'accepted' }]);
    for (const path of ['/sync', '/memberships', '/reports/stock']) {
      await expect(owner.get(path)).rejects.toMatchObject(TOKEN_RESTRICTED);
    }
    await expect(owner.post('/auth/pin', { pin: '1357' })).rejects.toMatchObject(TOKEN_RESTRICTED);
  });

  describe('when another session sets a PIN', () => {
    async function createSessions() {
      const { owner } = await createBakery(getServer());
      const { client: otherSession } = await signIn(getServer(), owner.identity.email);
      return { owner, otherSession };
    }

    it('restricts a session that set a different PIN', async () => {
      const { owner, otherSession } = await createSessions();
      await owner.post('/auth/pin', { pin: '1357' });
      await otherSession.post('/auth/pin', { pin: '2468' });
      await expect(owner.get('/sync')).rejects.toMatchObject(TOKEN_RESTRICTED);
    });

    it('keeps a session that set the same PIN', async () => {
      const { owner, otherSession } = await createSessions();
      await owner.post('/auth/pin', { pin: '1357' });
      await otherSession.post('/auth/pin', { pin: '1357' });
      await expect(owner.get('/sync')).resolves.toHaveProperty('cursor');
    });

    it('keeps a session that set no PIN', async () => {
      const { owner, otherSession } = await createSessions();
      await otherSession.post('/auth/pin', { pin: '1357' });
      await otherSession.post('/auth/pin', { pin: '2468' });
      await expect(owner.get('/sync')).resolves.toHaveProperty('cursor');
    });
  });

  it('expires a token thirty days after its last use', async () => {
    const [used, unused] = [await signIn(getServer()), await signIn(getServer())];
    getServer().clock.advanceTime(20 * DAY_MS);
    await used.client.get('/memberships');
    getServer().clock.advanceTime(20 * DAY_MS);

    await expect(used.client.get('/memberships')).resolves.toEqual({ memberships: [] });
    await expect(unused.client.get('/memberships')).rejects.toMatchObject(INVALID_TOKEN);
  });
}
