import { percentDecode } from '../link/query';
import { escapeField, keyedFields, unescapeField, type KeyedField } from './keyedFields';
import type { Wifi } from './types';

const WIFI_KEY = /^\s*(PH2|[SPTHREAIK]):/i;

export const wifiFields = (body: string): KeyedField[] => keyedFields(body, WIFI_KEY);

function securityOf(type: string, password: string, isWpa3Only: boolean): Wifi['security'] {
  if (/EAP|ENTERPRISE|802/.test(type)) return 'EAP';
  if (/^(?:NOPASS|NONE|OPEN|OWE)$/.test(type) || (!type && !password)) return 'nopass';
  if (type === 'WEP') return 'WEP';
  return isWpa3Only || /^(?:SAE|WPA3)/.test(type) ? 'SAE' : 'WPA';
}

export function parseWifi(body: string): Wifi | null {
  const fields = wifiFields(body);
  const raw = (key: string): string => fields.find(field => field.key === key)?.raw ?? '';
  // `R:` marks the Wi-Fi Alliance's form, which percent-encodes. Its lowest bit turns WPA2 off.
  const isAllianceForm = raw('R') !== '';
  const value = (key: string): string => {
    const unquoted =
      /^".*"$/s.test(raw(key)) && !/[^\\](?:\\\\)*\\"$/.test(raw(key).slice(-9)) ? raw(key).slice(1, -1) : raw(key);
    return isAllianceForm ? percentDecode(unescapeField(unquoted)) : unescapeField(unquoted);
  };
  const ssid = value('S');
  if (!ssid) return null;
  const type = value('E') ? 'EAP' : value('T').trim().toUpperCase();
  const security = securityOf(type, value('P'), parseInt(raw('R'), 16) % 2 === 1);
  return {
    type: 'wifi',
    ssid,
    password: security === 'nopass' ? '' : value('P'),
    security,
    hidden: /^(?:true|1|yes)$/i.test(value('H').trim()),
    identity: security === 'EAP' ? value('I') : '',
  };
}

export function writeWifi({ ssid, password, security, hidden }: Omit<Wifi, 'type' | 'identity'>): string {
  const key = security === 'nopass' ? '' : `P:${escapeField(password)};`;
  return `WIFI:T:${security};S:${escapeField(ssid)};${key}${hidden ? 'H:true;' : ''};`;
}
