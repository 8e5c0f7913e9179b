// The types of bwip.js, which scripts/build-encoders.mts writes.
import type bwip from 'bwip-js/generic';

export const raw: typeof bwip.raw;
