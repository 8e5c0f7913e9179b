import { latinTwin } from './likeness';

const LATIN = /[a-z\u00df-\u024f\u1e00-\u1eff]/;
/** Greek, Cyrillic, Armenian and Cherokee: the scripts whose letters pass for Latin ones, and for each other. */
const TWIN_SCRIPTS = [
  /[\u0370-\u03ff\u1f00-\u1fff]/,
  /[\u0400-\u052f]/,
  /[\u0530-\u058f]/,
  /[\u13a0-\u13ff\uab70-\uabbf]/,
];
/** Phonetic letters and small capitals, such as `ɑ` and `ɡ`. The schwa is left out: Azerbaijani is written with it. */
const PHONETIC = /[\u01c0-\u01c3\u0250-\u0258\u025a-\u02af\u1d00-\u1dbf]/;
/** Where a Cyrillic or Greek word is at home, even when all its letters look Latin. */
const NATIVE_ENDING = /\.(?:ru|su|ua|by|bg|rs|mk|kz|kg|mn|gr|cy|am|[^.]*[^\w.-][^.]*)\.?$/;

function isDeceptive(label: string, isAtHome: boolean): boolean {
  if (/^[\w-]*$/.test(label)) return false;
  const scripts = [LATIN, ...TWIN_SCRIPTS].filter(script => script.test(label));
  if (scripts.length > 1 || PHONETIC.test(label)) return true;
  if (scripts[0] === LATIN)
    return /[^\w\u00df-\u024f\u1e00-\u1eff\u3000-\ud7ff-]/.test(label) && /^[\w-]+$/.test(latinTwin(label));
  return !isAtHome && /^[\w-]+$/.test(latinTwin(label));
}

/** Whether a label mixes scripts, or is written wholly in look-alikes of Latin letters. */
export function mixesScripts(unicodeHost: string): boolean {
  const isAtHome = NATIVE_ENDING.test(unicodeHost);
  return unicodeHost.split('.').some(label => isDeceptive(label, isAtHome));
}
