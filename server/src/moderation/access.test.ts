import { describe, expect, it } from 'vitest';
import { createBarcode } from '../../test/build-product-record.ts';
import { setUpContributionFixture } from '../../test/contribution-fixture.ts';
import { createContributor } from '../../test/contributor.ts';
import { moderatorPassword as password, openLogin } from '../../test/moderator.ts';
import { attemptLimits, createSessions } from './sessions.ts';

const fixture = setUpContributionFixture();

function startServer(moderatorPassword = password) {
  return fixture.startServer({ config: { moderatorPassword } });
}

async function exhaustTotalLimit(sessions) {
  for (let index = 0; index < attemptLimits.total; index++) {
    await sessions.signIn('guess', `192.0.2.${index}`);
  }
}

describe('moderation access', () => {
  it('is off without a password', async () => {
    expect((await fetch(`${await fixture.startServer()}/moderation/login`)).status).toBe(404);
  });

  it('redirects to the login from pages, photos and actions', async () => {
    const baseUrl = await startServer();
    const { id } = await createContributor(baseUrl).contribute(createBarcode(1));
    const { send, _csrf } = await openLogin(baseUrl);

    const responses = await Promise.all([
      send('/queue/reports'),
      send(`/photos/${id}/nutrition`),
      send(`/contributions/${id}/approve`, { _csrf }),
    ]);

    expect(responses.map(({ headers }) => headers.get('location'))).toEqual(
      Array(3).fill('/moderation/login'),
    );
  });

  it('sets the session in an HttpOnly, same-site cookie', async () => {
    const client = await openLogin(await startServer());

    await client.signIn();

    expect(client.cookies.at(-1)).toMatch(/^moderator_session=.*HttpOnly; SameSite=Strict/);
  });

  it('refuses an action without its own CSRF token', async () => {
    const baseUrl = await startServer();
    const { id } = await createContributor(baseUrl).contribute(createBarcode(1));
    const client = await openLogin(baseUrl);
    await client.signIn();
    const { _csrf: foreignToken } = await openLogin(baseUrl);

    const withoutToken = await client.send(`/contributions/${id}/approve`, {});
    const withForeignToken = await client.send(`/contributions/${id}/approve`, { _csrf: foreignToken });

    expect([withoutToken.status, withForeignToken.status]).toEqual([403, 403]);
    expect(await fixture.query('SELECT moderated_at FROM contributions')).toEqual([{ moderated_at: null }]);
  });

  it.each([
    ['accepts', password, 200],
    ['refuses', 'a changed password', 303],
  ])('%s a session on a second server with the password "%s"', async (_verb, secondPassword, status) => {
    const client = await openLogin(await startServer());
    await client.signIn();

    expect((await client.send('/queue/products', undefined, await startServer(secondPassword))).status).toBe(
      status,
    );
  });

  it('ends an expired session', async () => {
    const client = await openLogin(await startServer());
    await client.signIn();

    await fixture.query('UPDATE moderator_sessions SET expires_at = now()');

    expect((await client.send('/queue/products')).status).toBe(303);
  });

  it('limits concurrent guesses across two servers', async () => {
    const clients = [await openLogin(await startServer()), await openLogin(await startServer())];

    const responses = await Promise.all(
      Array.from({ length: 12 }, (_, index) => clients[index % 2].signIn('guess')),
    );

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(attemptLimits.perAddress);
    expect((await clients[0].signIn()).status).toBe(429);
  });

  it("admits a moderator's known address while others are guessing", async () => {
    const sessions = createSessions(fixture.database.pool, password);
    await sessions.signIn(password, '192.0.2.200');

    await exhaustTotalLimit(sessions);

    expect((await sessions.signIn(password, '192.0.2.200')).status).toBe('signedIn');
  });

  it('limits guesses from many addresses until the window passes', async () => {
    const sessions = createSessions(fixture.database.pool, password);
    await exhaustTotalLimit(sessions);

    const duringWindow = await sessions.signIn(password, '192.0.2.200');
    await fixture.query(`UPDATE moderator_login_attempts SET attempted_at = now() - interval '16 minutes'`);
    const afterWindow = await sessions.signIn(password, '192.0.2.200');

    expect([duringWindow.status, afterWindow.status]).toEqual(['tooManyAttempts', 'signedIn']);
  });
});
