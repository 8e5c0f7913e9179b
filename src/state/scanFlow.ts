import type { Code } from '../domain/code';
import { NO_KNOWLEDGE } from '../domain/history/knowledge';
import { codeOf, judgementOf, type RecordChange, type ScanRecord, type Source } from '../domain/history/record';
import { openHistory } from './history/open';
import { showNotice } from './notice';
import { scanShown, scanStored, type Scan } from './scan';
import type { AppThunk } from './store';

/** The checks and their data load apart from the app, so that the camera does not wait for them. */
export const loadChecks = (): Promise<typeof import('../domain/describe')> => import('../domain/describe');

/** Checks the codes of one picture or frame, in the light of History where that can be read. */
export async function examine(codes: Code[], source: Source): Promise<Scan[]> {
  const [{ describeCode, leadToDifferentSites }, history] = await Promise.all([
    loadChecks(),
    openHistory().catch(() => null),
  ]);
  const knowledge = (await history?.knowledge().catch(() => null)) ?? NO_KNOWLEDGE;
  const descriptions = codes.map(code => describeCode(code, knowledge));
  const rivalSites = leadToDifferentSites(descriptions);
  return descriptions.map((description, index) => {
    const site = description.link?.address?.site;
    const firstVisit = !!site && knowledge.seenSites.length > 0 && !knowledge.seenSites.includes(site);
    return { code: codes[index], source, description, firstVisit, rivalSites };
  });
}

/** Writes a scan to History, unless it is there already. It never rejects: the answer says why it was not saved. */
export const keep =
  (scan: Scan): AppThunk<Promise<Scan>> =>
  async (dispatch, getState) => {
    const save = async (): Promise<Partial<Scan>> => {
      if (scan.source !== 'created' && !getState().settings.saveHistory) return { notSaved: 'off' };
      const record = await (await openHistory()).add(scan.code, scan.source, scan.description);
      return record ? { record, notSaved: undefined } : { notSaved: scan.code.part ? 'part' : 'secret' };
    };
    if (scan.record) return scan;
    const stored = { ...scan, ...(await save().catch((): Partial<Scan> => ({ notSaved: 'failed' }))) };
    dispatch(scanStored(stored));
    return stored;
  };

/** Makes a scan the current one at once, and saves it meanwhile. */
export const present =
  (scan: Scan): AppThunk =>
  dispatch => {
    dispatch(scanShown(scan));
    void dispatch(keep(scan));
  };

/** Makes a record the current scan, with today's verdict instead of the stored one. */
export const presentRecord =
  (record: ScanRecord): AppThunk<Promise<void>> =>
  async dispatch => {
    const [scan] = await examine([codeOf(record)], record.source);
    dispatch(scanShown({ ...scan, record }));
    const judgement = judgementOf(scan.description);
    if (judgement.verdict !== record.verdict) void dispatch(changeRecord({ ...scan, record }, judgement));
  };

export const changeRecord =
  (scan: Scan, change: RecordChange): AppThunk<Promise<void>> =>
  async dispatch => {
    if (!scan.record) return;
    try {
      const record = await (await openHistory()).change(scan.record.id, change);
      dispatch(scanStored({ ...scan, record }));
    } catch {
      dispatch(showNotice({ key: 'history.writeFailed' }));
    }
  };

/** Shows the same bytes as another text, and keeps that reading in the record. */
export const reread =
  (scan: Scan, code: Code): AppThunk<Promise<void>> =>
  async dispatch => {
    const [{ description }] = await examine([code], scan.source);
    const changed = { ...scan, code, description };
    dispatch(scanShown(changed));
    if (!scan.record) return;
    try {
      const record = await (
        await openHistory()
      ).rewrite({ facts: { ...scan.record, rawText: code.text, bytes: code.bytes }, description });
      dispatch(scanStored({ ...changed, record }));
    } catch {
      dispatch(showNotice({ key: 'history.writeFailed' }));
    }
  };
