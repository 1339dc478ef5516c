// An estimate as a document between two parties: the client view, and who and when around it.
import type { Currency, Decimal } from '../money';
import type { ClientView } from './client-view';
import type { EstimateStatus, SigningMethod } from './records';

export interface Letterhead {
  name: string;
  logoKey: string | null;
  phone: string | null;
  email: string | null;
  address: string | null;
  licenceNumber: string | null;
  taxNumber: string | null;
  currency: Currency;
  timezone: string;
}

export interface Parties {
  company: Letterhead;
  client: { name: string; address: string | null };
}

/** SVG path data in a box of the given size, or a PNG as a data URL. */
export type StoredDrawing = { width: number; height: number } & ({ path: string } | { png: string });

export interface Signing {
  optionId: string;
  addOnIds: string[];
  total: Decimal;
  name: string;
  method: SigningMethod;
  /** Null when the typed name was adopted as the signature, or nothing was signed on a screen. */
  drawing: StoredDrawing | null;
  signedAt: string;
}

export interface ClientDocument extends ClientView, Parties {
  number: number;
  /** 0 for a draft that staff are previewing. */
  revision: number;
  status: EstimateStatus;
  issuedOn: string;
  signing: Signing | null;
}

export const signingMethodLabels: Record<SigningMethod, string> = {
  portal: 'Signed online',
  in_person: 'Signed in person',
  paper: 'Accepted on paper',
  phone: 'Accepted by phone',
};
