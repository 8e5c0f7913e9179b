import type { Knowledge } from '../history/knowledge';
import { isFloating } from './event';
import { isServiceCode, isShortCode } from './phone';
import type { Payload, Payment } from './types';

export interface Warning {
  code:
    | 'OPEN_NETWORK'
    | 'WEP_NETWORK'
    | 'SERVICE_CODE'
    | 'SHORT_CODE'
    | 'HIDDEN_RECIPIENTS'
    | 'UNKNOWN_ZONE'
    | 'ACCOUNT_CHANGED';
  /** The value that the warning names. */
  evidence?: string;
}

const comparable = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s\p{P}\p{M}]/gu, '');

/** Scanning the changed code twice must not make it look familiar, so any other known account is reported. */
function otherAccount({ payee, account }: Payment, { payees }: Knowledge): string | undefined {
  const name = comparable(payee);
  if (!name || !account) return undefined;
  return payees.find(known => known.account.toLowerCase() !== account.toLowerCase() && comparable(known.payee) === name)
    ?.account;
}

export function warningOf(payload: Payload, knowledge: Knowledge): Warning | null {
  const warn = (code: Warning['code'], evidence?: string | false): Warning | null =>
    evidence ? { code, evidence } : null;
  switch (payload.type) {
    case 'wifi':
      return payload.security === 'nopass'
        ? { code: 'OPEN_NETWORK' }
        : payload.security === 'WEP'
          ? { code: 'WEP_NETWORK' }
          : null;
    case 'phone':
      return warn('SERVICE_CODE', isServiceCode(payload.number) && payload.number);
    case 'contact':
      return warn('SERVICE_CODE', payload.card.phones.find(({ value }) => isServiceCode(value))?.value);
    case 'sms':
      return warn('SHORT_CODE', isShortCode(payload.number) && payload.number);
    case 'email':
      return warn('HIDDEN_RECIPIENTS', [...payload.cc, ...payload.bcc].join(', '));
    case 'event':
      return warn('UNKNOWN_ZONE', isFloating(payload.start) && payload.zone);
    case 'payment':
      return warn('ACCOUNT_CHANGED', otherAccount(payload, knowledge));
    default:
      return null;
  }
}
