import type { Code, Format } from '../code';
import type { Description } from '../describe';
import type { FindingCode, Verdict } from '../link/types';
import type { PayloadType } from '../payload/types';

export const SOURCES = ['camera', 'photo', 'typed', 'created'] as const;
export type Source = (typeof SOURCES)[number];

/** Older records are pruned on insert. Pinned ones are spared. */
export const MOST_RECORDS = 5000;
export const MOST_NAME_LENGTH = 80;

/** What cannot be worked out again from the code. An export holds exactly this. */
export interface RecordFacts {
  id: string;
  source: Source;
  format: Format;
  rawText: string;
  symbology?: string;
  bytes?: string;
  createdAt: string;
  openedAt: string | null;
  name: string;
  pinned: boolean;
}

export interface Judgement {
  payloadType: PayloadType;
  verdict: Verdict | null;
  findings: FindingCode[];
}

export type ScanRecord = RecordFacts & Judgement;
export type RecordChange = Partial<Pick<RecordFacts, 'openedAt' | 'name' | 'pinned'> & Judgement>;

export function codeOf({ format, rawText, symbology, bytes }: RecordFacts): Code {
  return { format, text: rawText, symbology, bytes };
}

export function judgementOf({ payload, link }: Description): Judgement {
  return {
    payloadType: payload.type,
    verdict: link?.verdict ?? null,
    findings: link?.findings.map(({ code }) => code) ?? [],
  };
}
