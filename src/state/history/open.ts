import { storage } from '../../platform/storage';
import type { History } from './History';

let opening: Promise<History> | undefined;

/** The one History. RxDB loads on first use. After a failure, the next call tries again. */
export function openHistory(): Promise<History> {
  opening ??= Promise.all([import('./History'), storage.openDatabase()]).then(([{ History }, sql]) =>
    History.open(sql),
  );
  opening.catch(() => (opening = undefined));
  return opening;
}
