import { expect, it } from 'vitest';
import { readConfig } from './config';

it('listens on this computer alone, with sign-up closing after the first company', () => {
  expect(readConfig({ HOST: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    openSignUp: false,
    trustProxy: false,
  });
});

it.each([
  [{ PORT: 'http' }, 'PORT must be a number from 0 to 65535'],
  [{ PUBLIC_URL: 'crm.example.com' }, 'PUBLIC_URL must be an address like https://crm.example.com'],
  [{ PUBLIC_URL: 'https://example.com/crm' }, 'PUBLIC_URL must have no path'],
  [{ OPEN_SIGNUP: 'maybe' }, 'OPEN_SIGNUP must be true or false'],
])('names the fault in %j', (env, message) => {
  expect(() => readConfig(env)).toThrow(message);
});
