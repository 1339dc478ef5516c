import { DrizzleQueryError } from 'drizzle-orm';

/** A failed query's message holds its parameters, so only its statement and error code are told. */
function describe(error: unknown): string {
  if (error instanceof DrizzleQueryError) {
    const { code, constraint } = (error.cause ?? {}) as { code?: string; constraint?: string };
    return `query failed (SQLSTATE ${code ?? 'unknown'} ${constraint ?? ''}): ${error.query.slice(0, 500)}`;
  }
  return error instanceof Error ? (error.stack ?? error.message) : String(error);
}

// A plugged-in module's error may quote a link, a card or an address with a password in it.
const SECRETS = [
  /(?<![\w-])(?=[\w-]*[A-Z])[\w-]{32,}/g,
  /(?<![\w-])\d(?:[ -]?\d){12,18}(?![\w-])/g,
  /(?<=:\/\/)[^\s/@]+(?=@)/g,
];

const withoutSecrets = (text: string) =>
  SECRETS.reduce((left, secret) => left.replace(secret, '[hidden]'), text);

export function logFault(during: string, error: unknown): void {
  console.error(`${new Date().toISOString()} ${during}: ${withoutSecrets(describe(error))}`);
}
