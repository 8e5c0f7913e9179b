// Adds records for ever, and prints the id of each one that History has acknowledged.
import { writeSync } from 'node:fs';
import type { Description } from '../../src/domain/describe';
import { History } from '../../src/state/history/History';
import { openSql } from './sqlite';

const text = 'x'.repeat(3000);
const description: Description = {
  payload: { type: 'text', text, isBinary: false },
  link: null,
  innerLinks: [],
  warning: null,
};

void History.open(openSql(process.argv[2])).then(async history => {
  for (;;) writeSync(1, `${(await history.add({ format: 'QR', text }, 'camera', description))?.id}\n`);
});
