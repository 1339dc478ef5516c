// Tamper-proof tokens for access, links and cursors. They are signed, not encrypted.
import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

export interface Sealer {
  seal(purpose: string, payload: unknown, expiresAt?: Date): string;
  /** The payload, or null when the token is altered, expired or made for another purpose. */
  open<Payload>(purpose: string, token: string): Payload | null;
}

export function createSealer(secret: string, now: () => Date): Sealer {
  const sign = (purpose: string, body: string) =>
    createHmac('sha256', secret).update(`${purpose}.${body}`).digest('base64url');

  return {
    seal(purpose, payload, expiresAt) {
      const body = Buffer.from(JSON.stringify([payload, expiresAt?.getTime() ?? null])).toString('base64url');
      return `${body}.${sign(purpose, body)}`;
    },
    open<Payload>(purpose: string, token: string) {
      const [body = ''] = token.split('.');
      if (!isSameSecret(token, `${body}.${sign(purpose, body)}`)) return null;
      const [payload, expiresAt] = JSON.parse(Buffer.from(body, 'base64url').toString()) as [
        Payload,
        number | null,
      ];
      return expiresAt === null || expiresAt > now().getTime() ? payload : null;
    },
  };
}

export const randomToken = (): string => randomBytes(24).toString('base64url');

export const sha256 = (text: string): string => createHash('sha256').update(text).digest('hex');

export const isSameSecret = (given: string, expected: string): boolean =>
  timingSafeEqual(Buffer.from(sha256(given)), Buffer.from(sha256(expected)));
