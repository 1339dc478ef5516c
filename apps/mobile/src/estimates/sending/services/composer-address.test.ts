import { expect, it } from 'vitest';
import { mailAddress, textAddress } from './composer-address';

const letter = {
  subject: 'Roof & gutters',
  message: '50% off?&bcc=x@example.com',
  link: 'https://crm.example/p/abc',
};

it('keeps typed text inside the subject and body of a mail', () => {
  const { pathname, searchParams } = new URL(mailAddress('dana+home@example.com', letter));
  expect(decodeURIComponent(pathname)).toBe('dana+home@example.com');
  expect(Object.fromEntries(searchParams)).toEqual({
    subject: 'Roof & gutters',
    body: '50% off?&bcc=x@example.com\n\nhttps://crm.example/p/abc',
  });
});

it('texts the number without its extension', () => {
  expect(textAddress('+1 (312) 555-0142 ext. 7', { ...letter, message: '' })).toBe(
    'sms:+13125550142?&body=https%3A%2F%2Fcrm.example%2Fp%2Fabc',
  );
});
