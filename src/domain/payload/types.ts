import type { ContactCard } from './contactCard';

// Payloads are plain JSON. A text value that the code does not give is empty.

export interface Wifi {
  type: 'wifi';
  ssid: string;
  password: string;
  security: 'WPA' | 'SAE' | 'EAP' | 'WEP' | 'nopass';
  hidden: boolean;
  /** The user name on an enterprise network. */
  identity: string;
}

export interface Email {
  type: 'email';
  to: string[];
  cc: string[];
  bcc: string[];
  subject: string;
  body: string;
}

export interface Sms {
  type: 'sms';
  /** Several recipients are parted by commas. */
  number: string;
  body: string;
}

export interface Geo {
  type: 'geo';
  lat: number;
  lon: number;
  /** At 0, 0 this is an address to search for. */
  label: string;
}

export interface CalendarEvent {
  type: 'event';
  title: string;
  /** ISO 8601: with `Z` or an offset; with neither when it floats; a bare date when all-day. */
  start: string;
  /** An all-day event's end is the day after its last. */
  end: string;
  location: string;
  description: string;
  url: string;
  /** An iCalendar RRULE. */
  repeat: string;
  /** The zone that the code names. A time without an offset means that we could not resolve it. */
  zone: string;
}

export interface Payment {
  type: 'payment';
  system: 'SEPA' | 'QR-bill' | 'Pix' | 'EMV' | 'UPI' | 'Bitcoin';
  payee: string;
  account: string;
  amount: string;
  currency: string;
  reference: string;
  message: string;
}

export interface Otp {
  type: 'otp';
  issuer: string;
  account: string;
  isExport: boolean;
}

export type AppKind = 'passkey' | 'esim' | 'store' | 'install' | 'chat' | 'wallet' | 'browser' | 'script' | 'other';

export interface AppLink {
  type: 'applink';
  scheme: string;
  kind: AppKind;
  /** What is handed to the system. Empty when nothing may be. */
  target: string;
  /** The Android package that an `intent:` link asks for. */
  app: string;
  links: string[];
}

export interface Product {
  type: 'product';
  gtin: string;
  isbn: string;
  lot: string;
  serial: string;
  /** `YYYY-MM-DD`, or `YYYY-MM`. */
  expiry: string;
}

export type Payload =
  /** `link` is as written, less any wrapper. `href` is empty when it cannot be parsed. */
  | { type: 'url'; link: string; href: string }
  | Wifi
  | { type: 'contact'; card: ContactCard }
  | Email
  | { type: 'phone'; number: string }
  | Sms
  | Geo
  | CalendarEvent
  | Payment
  | Otp
  | AppLink
  | Product
  | { type: 'text'; text: string; isBinary: boolean };

export type PayloadType = Payload['type'];
export type PayloadOf<Type extends PayloadType> = Extract<Payload, { type: Type }>;
