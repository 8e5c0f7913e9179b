'worklet';
import type { Code } from '../domain/code';
import { MATRIX_FORMATS } from './decode';
import { SEARCH_MS } from './limits';
import type { Blob } from './locate';
import { greyOf, levelWithin, LUMA, pyramidOf } from './pixels';
import type { Engine, GreyImage, Picture } from './ports';
import type { Search } from './search';
import { findBlobs, readBlobs } from './stages/byBlobs';
import { readByFinders } from './stages/byFinders';
import { readAsOneCode, readEnlarged, readEqualised, readFailures, readLevel } from './stages/wholePicture';
import { toCodes } from './toCodes';

export interface PhotoSearch {
  shouldStop(): boolean;
  /** From 0 to 1. */
  onProgress(done: number): void;
}

/** Colours of equal brightness differ in red or in blue. */
const COLOUR_CHANNELS = [
  [0, 0, 256],
  [256, 0, 0],
];

// Shorter sides, in pixels, of the levels on which the stages work.
const GLANCE_SIDE = 400;
const LOCATOR_SIDE = 1100;
const FINDER_SIDE = 1600;
const DETAIL_SIDE = 3200;
const SMALL_PICTURE_SIDE = 700;
const LEAST_SIDE = 8;

const USUAL_EFFORT = { groups: 12, failures: 3, withPairs: true };
const GREAT_EFFORT = { groups: 60, failures: 8, withPairs: true };

export function newSearch(engine: Engine, image: GreyImage, shouldStop: () => boolean): Search {
  return { engine, pyramid: pyramidOf(engine, image), found: [], failures: [], shouldStop };
}

/** Cheap stages that run on every picture, since it may hold more codes than the first. */
export function surveyStages(search: Search): (() => void)[] {
  const { pyramid } = search;
  const { width, height } = pyramid[0];
  // A long screenshot has room for more blobs that are only text.
  const patience = Math.ceil((2 * Math.max(width, height)) / Math.min(width, height));
  let blobs: Blob[] = [];
  return [
    () => readLevel(search, levelWithin(pyramid, GLANCE_SIDE), { formats: MATRIX_FORMATS }),
    () => readByFinders(search, levelWithin(pyramid, FINDER_SIDE), Infinity, USUAL_EFFORT),
    () => readBlobs(search, (blobs = findBlobs(search, levelWithin(pyramid, LOCATOR_SIDE), Infinity)), patience, false),
    () => readFailures(search, 2),
    () => readBlobs(search, blobs, search.found.length > 0 ? 1 : patience, true),
  ];
}

/** Costly stages, each tried only while nothing has been read. */
function rescueStages(search: Search, picture: Picture): (() => void)[] {
  const { engine, pyramid } = search;
  const detail = levelWithin(pyramid, DETAIL_SIDE);
  const isSmall = Math.max(picture.width, picture.height) <= SMALL_PICTURE_SIDE;
  const readChannel = (weights: number[]): void => {
    const channel = newSearch(engine, greyOf(engine, picture, weights), search.shouldStop);
    readByFinders(channel, levelWithin(pyramid, FINDER_SIDE), Infinity, USUAL_EFFORT);
    if (channel.found.length === 0) readLevel(channel, levelWithin(pyramid, LOCATOR_SIDE), {});
    search.found = channel.found;
  };
  return [
    () => readLevel(search, detail, { tryRotate: true, tryInvert: true, tryDownscale: true }),
    () => readFailures(search, 3),
    () => readByFinders(search, levelWithin(pyramid, 2 * DETAIL_SIDE), Infinity, GREAT_EFFORT),
    () => readEqualised(search, levelWithin(pyramid, LOCATOR_SIDE)),
    () => isSmall && readAsOneCode(search),
    () => isSmall && readEnlarged(search, 2),
    () => readFailures(search, 3),
    () =>
      detail < levelWithin(pyramid, LOCATOR_SIDE) &&
      readBlobs(search, findBlobs(search, detail, levelWithin(pyramid, LOCATOR_SIDE) - 1), 4, false),
  ].concat(picture.channels === 1 ? [] : COLOUR_CHANNELS.map(weights => () => readChannel(weights)));
}

/** Every code in a picture, once each, in reading order. Parts of a multi-part code are not yet joined. */
export function readPhoto(engine: Engine, picture: Picture, watcher?: PhotoSearch): Code[] {
  const deadline = Date.now() + SEARCH_MS;
  const search = newSearch(
    engine,
    greyOf(engine, picture, LUMA),
    () => Date.now() > deadline || !!watcher?.shouldStop(),
  );
  const isSliver = Math.min(picture.width, picture.height) < LEAST_SIDE || picture.width > 40 * picture.height;
  const survey = isSliver ? [() => readLevel(search, 0, { minLineCount: 1 })] : surveyStages(search);
  const stages = survey.concat(isSliver ? [] : rescueStages(search, picture));
  for (let stage = 0; stage < stages.length && !search.shouldStop(); stage++) {
    if (stage >= survey.length && search.found.length > 0) break;
    stages[stage]();
    watcher?.onProgress((stage + 1) / stages.length);
  }
  return toCodes(search.found);
}
