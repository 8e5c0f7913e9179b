'worklet';
import type { Code } from '../domain/code';
import { isLinear } from './decode';
import { levelWithin } from './pixels';
import type { Engine, GreyImage } from './ports';
import { surveyStages } from './readPhoto';
import { newSearch, type Search } from './search';
import { findBlobs, readBlobs } from './stages/byBlobs';
import { readByFinders } from './stages/byFinders';
import { readEqualised, readFailures, readInvertedBars, readLevel } from './stages/wholePicture';
import { toCodes } from './toCodes';

/** What the camera's reader remembers between frames. It is plain data, so that a worklet runtime can own it. */
export interface CameraReader {
  frame: number;
  /** The barcodes of the last few frames. A barcode is reported only when two frames agree. */
  sightings: { text: string; frame: number }[];
}

const GLANCE_SIDE = 300;
const WORKING_SIDE = 600;
/** The costly stages take turns, one a frame, so each comes round in this many frames. */
const CYCLE = 10;
const LIGHT_EFFORT = { groups: 4, failures: 1, withPairs: false, leastCrossings: 3 };
const DEEP_EFFORT = { groups: 12, failures: 2, withPairs: true, leastCrossings: 3 };

export function newCameraReader(): CameraReader {
  return { frame: 0, sightings: [] };
}

function searchFrame(search: Search, turn: number, expectsBars: boolean): void {
  const { pyramid } = search;
  const working = levelWithin(pyramid, WORKING_SIDE);
  const blobs = findBlobs(search, working, working + 2);
  readBlobs(search, blobs, 1, false);
  if (turn !== 2 && turn !== 6)
    readByFinders(search, levelWithin(pyramid, turn === 0 ? WORKING_SIDE : GLANCE_SIDE), working + 2, LIGHT_EFFORT);
  if (search.found.length > 0) return;
  if (turn === 1 || turn === 4 || expectsBars) readBlobs(search, blobs, 2, true);
  if (turn === 2) readByFinders(search, 0, working + 2, DEEP_EFFORT);
  if (turn === 3 || turn === 7)
    readLevel(search, turn === 3 ? working : levelWithin(pyramid, GLANCE_SIDE), {
      tryRotate: true,
      tryInvert: turn === 7,
    });
  if (turn === 5) readBlobs(search, blobs, 4, false);
  if (turn === 6) readEqualised(search, levelWithin(pyramid, GLANCE_SIDE));
  if (turn === 8 || expectsBars) readInvertedBars(search, working);
  readFailures(search, 1);
}

/** All the codes in view, or none while any of them is still unconfirmed. */
export function readFrame(engine: Engine, reader: CameraReader, frame: GreyImage): Code[] {
  const search = newSearch(engine, frame, () => false);
  const { frame: now, sightings } = reader;
  const latest = sightings.length > 0 && sightings[sightings.length - 1].frame === now - 1;
  searchFrame(search, now % CYCLE, latest);
  // Before anything is reported, look properly for its neighbours: the user must get to choose.
  if (search.found.length > 0 || latest)
    surveyStages(search)
      .slice(0, search.found.length > 0 ? 3 : undefined)
      .forEach(stage => stage());

  const bars = search.found.filter(isLinear);
  const isConfirmed = bars.every(({ text }) => sightings.some(seen => seen.text === text));
  reader.sightings = sightings
    .filter(seen => now - seen.frame < CYCLE)
    .concat(bars.map(({ text }) => ({ text, frame: now })));
  reader.frame++;
  return isConfirmed ? toCodes(search.found) : [];
}
