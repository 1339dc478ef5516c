import { expect, test } from 'vitest';
import { serverAddress } from './address';

test.each([
  [' CRM.Example.com/ ', 'https://crm.example.com'],
  ['https://crm.example.com/sign-in', 'https://crm.example.com'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['office.local', 'http://office.local'],
  ['10.example.com', 'https://10.example.com'],
  ['localhost.example.com', 'https://localhost.example.com'],
])('reads %s as %s', (typed, address) => expect(serverAddress.parse(typed)).toBe(address));

test.each(['', 'my server', 'ftp://example.com', 'dana@example.com'])('refuses “%s”', (typed) =>
  expect(serverAddress.safeParse(typed).success).toBe(false),
);
