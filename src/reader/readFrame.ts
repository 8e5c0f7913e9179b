'worklet';
import type { Code } from '../domain/code';
import { isLinear } from './decode';
import type { Blob } from './locate';
import { levelWithin } from './pixels';
import type { Engine, GreyImage } from './ports';
import { surveyStages } from './readPhoto';
import { newSearch, type Search } from './search';
import { findBlobs, readBlobs } from './stages/byBlobs';
import { readByFinders } from './stages/byFinders';
import { readFailures, readInvertedBars, readLevel } from './stages/wholePicture';
import { toCodes } from './toCodes';

/** What the camera's reader remembers between frames. It is plain data, so that a worklet runtime can own it. */
export interface CameraReader {
  frame: number;
  /** The barcodes of the last few frames. A barcode is reported only when two frames agree. */
  sightings: { text: string; frame: number; turn: number }[];
}

const GLANCE_SIDE = 300;
const WORKING_SIDE = 600;
/** The costly stages take turns, one a frame, so each comes round in this many frames. */
const CYCLE = 10;
const FINE_BLOB_TURNS = [0, 2, 6, 8];
const CLEAR_BLOB_SCORE = 2.5;
const NEIGHBOUR_STAGES = 3;
const LIGHT_EFFORT = { groups: 4, failures: 1, withPairs: false, leastCrossings: 3 };
const DEEP_EFFORT = { groups: 12, failures: 2, withPairs: true, leastCrossings: 3 };

export function newCameraReader(): CameraReader {
  return { frame: 0, sightings: [] };
}

function searchFrame(search: Search, turn: number): void {
  const { pyramid } = search;
  const working = levelWithin(pyramid, WORKING_SIDE);
  const glance = levelWithin(pyramid, GLANCE_SIDE);
  const isFine = FINE_BLOB_TURNS.includes(turn);
  const blobs = findBlobs(search, isFine ? working : glance, working + 2);
  const ofKind = (wanted: Blob['kind']): Blob[] => blobs.filter(({ kind }) => kind === wanted);
  // A clear code makes a strong blob, so weak ones can wait for the next fine turn.
  readBlobs(search, isFine ? blobs : blobs.filter(({ score }) => score > CLEAR_BLOB_SCORE), 1, false);
  if (search.found.length === 0 && turn !== 0 && turn !== 3) readByFinders(search, glance, glance, LIGHT_EFFORT);
  if (search.found.length > 0) return;

  const turns = [
    () => readByFinders(search, working, working + 2, LIGHT_EFFORT),
    () => readLevel(search, glance, { tryRotate: true, tryInvert: true }),
    () => readBlobs(search, ofKind('bars'), 2, true),
    () => readByFinders(search, glance, glance + 1, DEEP_EFFORT),
    () => readByFinders(search, 0, Math.max(0, working - 1), DEEP_EFFORT),
    () => readLevel(search, working, {}),
    () => readBlobs(search, ofKind('matrix'), 1, true),
    () => readBlobs(search, ofKind('bars'), 1, true),
    () => readBlobs(search, ofKind('matrix').slice(1), 2, false),
    () => readInvertedBars(search, glance),
  ];
  turns[turn]();
  readFailures(search, 1);
}

/** All the codes in view, or none while any of them is still unconfirmed. */
export function readFrame(engine: Engine, reader: CameraReader, frame: GreyImage): Code[] {
  const search = newSearch(engine, frame, () => false);
  const { frame: now, sightings } = reader;
  const last = sightings[sightings.length - 1];
  const isConfirming = last !== undefined && last.frame === now - 1;
  // The stage that saw a barcode gets the next frame too, to confirm it.
  const turn = isConfirming ? last.turn : now % CYCLE;
  searchFrame(search, turn);
  // Before anything is reported, look properly for its neighbours: the user must get to choose.
  if (search.found.length > 0) for (const stage of surveyStages(search).slice(0, NEIGHBOUR_STAGES)) stage();

  const bars = search.found.filter(isLinear);
  const isConfirmed = bars.every(({ text }) => sightings.some(seen => seen.text === text));
  reader.sightings = sightings
    .filter(seen => now - seen.frame < CYCLE)
    .concat(bars.map(({ text }) => ({ text, frame: now, turn })));
  reader.frame++;
  return isConfirmed ? toCodes(search.found) : [];
}
