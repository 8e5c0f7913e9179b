import { validateIBAN, ValidationErrorsIBAN } from 'ibantools';
import type { Payment } from '../types';

const linesOf = (text: string): string[] => text.split(/\r\n|\r|\n/).map(line => line.trim());
const compact = (text = ''): string => text.replace(/\s/g, '').toUpperCase();
const isAmount = (text: string): boolean => /^(?:\d+(?:[.,]\d{0,2})?|\.\d{1,2})?$/.test(text);

/** National check digits are the bank's to judge: their rules change, and the IBAN's own checksum catches a misprint. */
function isIban(account: string): boolean {
  return validateIBAN(account).errorCodes.every(error => error === ValidationErrorsIBAN.WrongAccountBankBranchChecksum);
}

/** ISO 11649, the `RF…` reference. */
function isCreditorReference(reference: string): boolean {
  const digits = [...reference.slice(4), ...reference.slice(0, 4)].map(character => parseInt(character, 36));
  return digits.reduce((rest, value) => (rest * (value > 9 ? 100 : 10) + value) % 97, 0) === 1;
}

/** The Swiss QR reference ends in a recursive modulo 10 check digit. */
function isQrReference(reference: string): boolean {
  const carries = [0, 9, 4, 6, 8, 2, 7, 1, 3, 5];
  return (
    /^\d{27}$/.test(reference) &&
    [...reference].reduce((carry, digit) => carries[(carry + Number(digit)) % 10], 0) === 0
  );
}

/** The EPC code, or GiroCode. Trailing lines may be missing. */
export function parseEpc(text: string): Payment | null {
  const [, , , service = '', , payee = '', iban, sum = '', , reference = '', message = ''] = linesOf(text);
  const [, currency = 'EUR', amount] = /^([A-Z]{3})?\s*(.*)$/is.exec(sum) ?? [];
  const account = compact(iban);
  const isMisprinted = /^RF\d\d/.test(reference) && !isCreditorReference(compact(reference));
  if (!/^(?:SCT|INST)$/i.test(service) || !isIban(account) || !isAmount(amount) || isMisprinted) return null;
  return {
    type: 'payment',
    system: 'SEPA',
    payee,
    account,
    amount,
    currency: currency.toUpperCase(),
    reference,
    message,
  };
}

export function parseQrBill(text: string): Payment | null {
  const lines = linesOf(text);
  const account = compact(lines[3]);
  const [amount = '', currency = ''] = lines.slice(18);
  const [kind, reference = '', message = ''] = lines.slice(27);
  const isReferenceSound =
    kind === 'QRR' ? isQrReference(compact(reference)) : kind !== 'SCOR' || isCreditorReference(compact(reference));
  if (!isIban(account) || !isAmount(amount) || !/^[A-Z]{3}$/.test(currency) || !isReferenceSound) return null;
  return { type: 'payment', system: 'QR-bill', payee: lines[5], account, amount, currency, reference, message };
}
