export interface Letter {
  subject: string;
  message: string;
  link: string;
}

const bodyOf = ({ message, link }: Letter) => encodeURIComponent(`${message.trim()}\n\n${link}`.trim());

/** iOS reads the body after `&` and Android after `?`; both accept the two together. */
export function textAddress(phone: string | null, letter: Letter): string {
  const withoutExtension = (phone ?? '').replace(/(x|ext).*$/i, '');
  return `sms:${withoutExtension.replace(/[^\d+]/g, '')}?&body=${bodyOf(letter)}`;
}

export function mailAddress(email: string | null, letter: Letter): string {
  const to = encodeURIComponent(email ?? '').replace('%40', '@');
  return `mailto:${to}?subject=${encodeURIComponent(letter.subject)}&body=${bodyOf(letter)}`;
}
