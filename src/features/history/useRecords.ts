import { useEffect, useState } from 'react';
import type { ScanRecord } from '../../domain/history/record';
import type { Listing } from '../../state/history/History';
import { openHistory } from '../../state/history/open';
import { troubleOf, type Trouble } from '../../state/history/trouble';

interface Records {
  /** Missing until the first answer. */
  records?: ScanRecord[];
  trouble?: Trouble;
}

/** The listed records, kept current. A new `attempt` tries again after trouble. */
export function useRecords({ filter, search, limit }: Listing, attempt: number): Records {
  const [state, setState] = useState<Records>({});

  useEffect(() => {
    const fail = (error: unknown): void => setState({ trouble: troubleOf(error) });
    const watching = openHistory().then(
      history => history.watch({ filter, search, limit }, records => setState({ records }), fail),
      fail,
    );
    return () => void watching.then(stop => stop?.());
  }, [filter, search, limit, attempt]);

  return state;
}
