import { PASSWORD } from '@crm/testkit/company';
import { httpClient } from '@crm/testkit/http-client';
import { serverForSuite } from '@crm/testkit/vitest';
import { describe, expect, it, vi } from 'vitest';
import { DAY, HOUR } from '../runtime/durations';
import { passwordResetUrl } from './reset-password';

const account = (email, more = {}) => ({ body: { name: 'Robin', email, password: PASSWORD, ...more } });
const company = { body: { name: 'Hale', trade: 'Roofing', currency: 'CAD', timezone: 'America/Toronto' } };

describe('a server with the default settings', () => {
  const server = serverForSuite({ OPEN_SIGNUP: '' });

  it('is open until one company exists, even to someone who signed up earlier', async () => {
    const [first, second] = [
      await server.visitor.signUp(account('a@example.com')),
      await server.visitor.signUp(account('b@example.com')),
    ];
    const api = httpClient(server.url, first.token);
    await expect(api.listLeads()).rejects.toMatchObject({ status: 403, code: 'no_company' });
    expect(await api.createCompany(company)).toMatchObject({ currency: 'CAD', validityDays: 30 });
    expect((await api.listLeads()).items).toEqual([]);

    const closed = { status: 403, code: 'sign_up_closed' };
    await expect(httpClient(server.url, second.token).createCompany(company)).rejects.toMatchObject(closed);
    await expect(server.visitor.signUp(account('c@example.com'))).rejects.toMatchObject(closed);
  });
});

describe('a server that others can reach', () => {
  const server = serverForSuite({ OPEN_SIGNUP: '', PUBLIC_URL: 'https://crm.example.com' });

  it('asks the first sign-up for the printed code', async () => {
    await expect(server.visitor.signUp(account('a@example.com'))).rejects.toMatchObject({
      field: 'setupCode',
    });
    const { setupCode } = server.services;
    expect((await server.visitor.signUp(account('a@example.com', { setupCode }))).identity.member).toBeNull();
  });
});

describe('sessions', () => {
  const server = serverForSuite();
  const signIn = (body) => server.visitor.signIn({ body });

  it('renews an expired token until sign-out', async () => {
    const { token, refreshToken } = await signIn(await server.newCompany());
    server.clock.advance(2 * HOUR);
    await expect(httpClient(server.url, token).getCompany()).rejects.toMatchObject({ status: 401 });
    const api = httpClient(server.url, (await server.visitor.refresh({ body: { refreshToken } })).token);
    expect((await api.getCompany()).name).toBe('Hale Plumbing');
    expect((await api.refresh({ body: {} })).token).toEqual(expect.any(String));

    await api.signOut({ body: {} });
    await expect(api.getCompany()).rejects.toMatchObject({ status: 401 });
    await expect(server.visitor.refresh({ body: { refreshToken } })).rejects.toMatchObject({ status: 401 });
  });

  it('keeps a browser’s refresh token in an HttpOnly cookie alone', async () => {
    const { email, password } = await server.newCompany();
    const post = (path, body, headers = {}) =>
      fetch(`${server.url}/api/auth/${path}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...headers },
        body,
      });
    const response = await post('sign-in', JSON.stringify({ email, password, cookieOnly: true }));
    const [cookie] = response.headers.getSetCookie();
    const session = await response.json();
    expect(cookie).toMatch(/HttpOnly; SameSite=Strict/);
    expect(session).not.toHaveProperty('refreshToken');
    expect((await post('refresh', '', { cookie: cookie.split(';')[0] })).status).toBe(200);
    expect((await post('refresh', '', { authorization: `Bearer ${session.token}` })).status).toBe(401);
  });

  it('limits wrong passwords, and never right ones', async () => {
    const [owner, other] = [await server.newCompany(), await server.newCompany()];
    for (let n = 0; n < 12; n++) await signIn(owner);
    const guesses = await Promise.allSettled(
      Array.from({ length: 12 }, () => signIn({ ...owner, password: 'guess' })),
    );
    expect(guesses.map(({ reason }) => reason.status).sort()).toEqual([...Array(10).fill(401), 429, 429]);
    expect((await signIn(other)).identity.email).toBe(other.email);
  });

  it('resets a password once by emailed link, and ends the old sessions', async () => {
    const owner = await server.newCompany();
    await server.visitor.requestPasswordReset({ body: owner });
    const resetToken = await vi.waitFor(
      () => /\/reset\/(\S+)/.exec(server.mailbox.emails.at(-1).text)[1],
      10_000,
    );
    const body = { resetToken, password: 'a new password' };
    await server.visitor.resetPassword({ body });
    await expect(server.visitor.resetPassword({ body })).rejects.toMatchObject({ status: 404 });
    await expect(owner.api.getCompany()).rejects.toMatchObject({ status: 401 });
    expect((await signIn({ ...owner, password: 'a new password' })).identity.member.role).toBe('owner');
  });

  it('confirms only the password that it sets when one link is used twice at once', async () => {
    const owner = await server.newCompany();
    const resetToken = (await passwordResetUrl(server.services, owner.email)).split('/').pop();
    const passwords = ['the first password', 'the second password'];
    const outcomes = await Promise.allSettled(
      passwords.map((password) => server.visitor.resetPassword({ body: { resetToken, password } })),
    );
    const confirmed = passwords.filter((_, index) => outcomes[index].status === 'fulfilled');
    expect(confirmed).toHaveLength(1);
    expect((await signIn({ ...owner, password: confirmed[0] })).identity.member.role).toBe('owner');
  });

  it('accepts an invitation once, while it lasts', async () => {
    const { api, companyId } = await server.newCompany();
    const accept = ({ inviteToken }) =>
      server.visitor.acceptInvite({ body: { inviteToken, name: 'Sam', password: PASSWORD } });
    const invite = await api.createInvite({ body: { email: 'sam@example.com', role: 'sales' } });
    const late = await api.createInvite({ body: { email: 'late@example.com', role: 'sales' } });
    await server.deliver();
    expect(server.mailbox.emails.find(({ to }) => to === 'sam@example.com').text).toContain(invite.url);

    expect((await accept(invite)).identity.member).toMatchObject({ companyId, role: 'sales' });
    await expect(accept(invite)).rejects.toMatchObject({ status: 404 });
    server.clock.advance(15 * DAY);
    await expect(accept(late)).rejects.toMatchObject({ status: 404 });
  });
});
