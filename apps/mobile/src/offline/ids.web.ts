/** A version 4 UUID. Browsers offer `crypto.randomUUID` only over HTTPS, and a home server may not have that. */
export function newId(): string {
  const digits = [...crypto.getRandomValues(new Uint8Array(36))];
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot, index: number) => {
    const digit = (digits[index] ?? 0) % 16;
    return (slot === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}
