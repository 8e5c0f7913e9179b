import type { LucideIcon } from 'lucide-react-native';
import AppWindow from 'lucide-react-native/icons/app-window';
import Barcode from 'lucide-react-native/icons/barcode';
import Calendar from 'lucide-react-native/icons/calendar';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import Type from 'lucide-react-native/icons/type';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import Wifi from 'lucide-react-native/icons/wifi';
import { revealHidden } from '../domain/link/hiddenCharacters';
import { maskedText } from '../domain/payload/secrets';
import type { Payload, PayloadType } from '../domain/payload/types';

export const PAYLOAD_ICONS: Record<PayloadType, LucideIcon> = {
  url: Link,
  wifi: Wifi,
  contact: UserRound,
  email: Mail,
  phone: Phone,
  sms: MessageSquare,
  geo: MapPin,
  event: Calendar,
  payment: Wallet,
  otp: KeyRound,
  applink: AppWindow,
  product: Barcode,
  text: Type,
};

const PREVIEW_LENGTH = 120;

function highlights(payload: Payload): string[] {
  switch (payload.type) {
    case 'url':
      // A decoy in front of an `@` would fill the row and pass for the site.
      return [
        (payload.href || payload.link)
          .replace(/^(\w+:\/\/)[^/]*@/, '$1…@')
          .replace(/^https:\/\//, '')
          .replace(/^([^/]*)\/$/, '$1'),
      ];
    case 'wifi':
      return [payload.ssid];
    case 'contact':
      return [payload.card.name || payload.card.org, (payload.card.phones[0] ?? payload.card.emails[0])?.value];
    case 'email':
      return [payload.to.join(', '), payload.subject];
    case 'phone':
      return [payload.number];
    case 'sms':
      return [payload.number, payload.body];
    case 'geo':
      return [payload.label || `${payload.lat}, ${payload.lon}`];
    case 'event':
      return [payload.title, payload.location];
    case 'payment':
      return [payload.payee || payload.account, payload.amount && `${payload.amount} ${payload.currency}`];
    case 'otp':
      return [payload.issuer, payload.account];
    case 'applink':
      return [payload.target || `${payload.scheme}:`];
    case 'product':
      return [payload.gtin];
    case 'text':
      return [payload.text];
  }
}

/** One line for a list, with nothing secret in it. */
export function previewOf(payload: Payload): string {
  const line = maskedText(highlights(payload).filter(Boolean).join(' · '));
  return revealHidden(line.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ').trim());
}
