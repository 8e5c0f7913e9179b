// Regenerates src/domain/link/generated. Usage: npm run build:link-data -- FOLDER_WITH_TRAINING_LINKS
import { writeFileSync } from 'node:fs';
import { featuresOf } from '../src/domain/link/model/features';
import { unpack } from '../src/domain/link/model/format';
import { latinTwins, popularSites } from './links/lists.mts';
import { fitTables } from './links/tables.mts';
import { fitTrees } from './links/trees.mts';

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Name the folder that holds phishing.tsv and benign.tsv.');

function write(name: string, data: unknown): void {
  writeFileSync(`src/domain/link/generated/${name}.json`, `${JSON.stringify(data)}\n`);
}

write('confusables', latinTwins());
write('popularSites', popularSites());

// Loaded only now, because splitting a host reads the list that was just written.
const { FOLDS, loadExamples } = await import('./links/examples.mts');
const examples = loadExamples(folder);

// The trees learn how far to trust the tables on hosts that those tables have not seen.
const heldOut = Array.from({ length: FOLDS }, (_, fold) =>
  unpack(fitTables(examples.filter(example => example.fold !== fold))),
);
const rows = examples.map(({ host, fold }) => featuresOf(host, heldOut[fold]));
write('hostModel', { ...fitTables(examples), trees: fitTrees(examples, rows) });
console.log(`Trained on ${examples.length} hosts.`);
