// Runs in the Linux host. It does the job that its argument names, and prints the answer as JSON.
import { describeCode } from '../../../src/domain/describe';
import { createTranslator } from '../../../src/locales/i18n';
import { readCameraFrame } from '../../../src/platform/camera/readCameraFrame.native';
import { codec } from '../../../src/platform/codec';
import { engine, pictureLoader } from '../../../src/platform/codec/engine.native';
import { readFile } from '../../../src/platform/codec/readFile.native';
import { createStore } from '../../../src/state/store';
import { serialise } from './serialise';

declare const argument: string;
declare const print: (text: string) => void;

const jobs = {
  scan: (files: string[]) =>
    Promise.all(
      files.map(async file => {
        const progress: number[] = [];
        const signal = { aborted: file.includes('cancelled'), addEventListener() {} } as unknown as AbortSignal;
        const reading = await codec.decodeImage(file, { signal, onProgress: done => progress.push(done) });
        return { ...reading, progress, descriptions: reading.codes.map(code => describeCode(code)) };
      }),
    ),
  describe: (texts: string[]) => texts.map(text => describeCode({ format: 'QR', text })),
  /** Milliseconds for the first text, which loads the data, and then for a mean one. */
  timeDescribe(texts: string[]) {
    const [first, all] = [texts.slice(0, 1), texts].map(some => {
      const start = Date.now();
      jobs.describe(some);
      return Date.now() - start;
    });
    return { first, mean: all / texts.length };
  },
  /** Milliseconds to load and set up what the first screen needs of our own code: settings, texts and the reader. */
  timeStart() {
    const start = Date.now();
    const loaded = [createStore(), createTranslator('de').t('scan.choose.title', { count: 2 }), readCameraFrame, codec];
    return loaded.every(Boolean) && Date.now() - start;
  },
  serialise: () => serialise({ readCameraFrame, readFile, engine, pictureLoader }),
};

const { job, input } = JSON.parse(argument) as { job: keyof typeof jobs; input: string[] };
new Promise(resolve => resolve(jobs[job](input))).then(
  answer => print(JSON.stringify({ answer })),
  error => print(JSON.stringify({ error: `${error}\n${error.stack}` })),
);
