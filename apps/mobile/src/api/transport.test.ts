import { once } from 'node:events';
import { createServer } from 'node:http';
import { createClient } from '@crm/contract/client';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createCredentials } from '../session/credentials';
import { errorMessage, isRefusal } from './errors';
import { createTransport } from './transport';

const server = serverForSuite();

const clientAt = (address, credentials = null, onContact = vi.fn()) =>
  createClient(createTransport({ address: () => address, credentials: () => credentials, onContact }));

async function impostor(answer) {
  const http = createServer(answer).listen(0, '127.0.0.1');
  await once(http, 'listening');
  onTestFinished(() => void http.close().closeAllConnections());
  return `http://127.0.0.1:${http.address().port}`;
}

async function withExpiredToken(person, { refreshToken } = person) {
  const refresh = vi.fn(() => server.visitor.refresh({ body: { refreshToken } }));
  const onEnded = vi.fn();
  const { userId } = await person.api.getIdentity();
  return {
    refresh,
    onEnded,
    api: clientAt(server.url, createCredentials({ userId, token: 'old', refresh, onEnded })),
  };
}

test('a server that never answers ends in a message that offers another try', async () => {
  const api = clientAt(await impostor(() => undefined));
  await expect(api.health({}, { timeoutMs: 50 })).rejects.toThrow(
    'The server is taking too long. Try again.',
  );
});

test.each([200, 403, 404])(
  'a Wi-Fi sign-in page with status %i is neither success nor refusal',
  async (status) => {
    const onContact = vi.fn();
    const address = await impostor((_, response) => response.writeHead(status).end('<h1>Guest Wi-Fi</h1>'));
    const error = await clientAt(address, null, onContact)
      .health()
      .catch((thrown) => thrown);
    expect([error.code, isRefusal(error), onContact.mock.calls]).toEqual([
      'unexpected_answer',
      false,
      [[false]],
    ]);
  },
);

test('requests that meet an expired token share one renewal', async () => {
  const { api, refresh } = await withExpiredToken(await server.newCompany());
  await Promise.all([api.listLeads(), api.getCompany(), api.listMembers()]);
  expect(refresh).toHaveBeenCalledOnce();
});

test('a renewal that yields someone else ends the session instead of acting as them', async () => {
  const owner = await server.newCompany();
  const { api, onEnded } = await withExpiredToken(await owner.hire('sales'), owner);
  await expect(api.listLeads()).rejects.toMatchObject({ status: 401 });
  expect(onEnded).toHaveBeenCalledOnce();
});

test('a 403 reads “Not available for your role”', async () => {
  const { api } = await withExpiredToken(await (await server.newCompany()).hire('field'));
  expect(await api.listLeads().catch(errorMessage)).toBe('Not available for your role');
});
