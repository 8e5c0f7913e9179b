import type { ParseKeys } from 'i18next';
import { clipboard } from '../platform/clipboard';
import { useAppDispatch } from '../state/hooks';
import { showNotice } from '../state/notice';
import { useHandoff } from './useHandoff';

/** Copies text and says so. */
export function useCopy(): (text: string, done?: ParseKeys) => void {
  const dispatch = useAppDispatch();
  const attempt = useHandoff();
  return (text, done = 'common.copied') =>
    void attempt(async () => {
      await clipboard.write(text);
      dispatch(showNotice({ key: done }));
    }, 'common.copyFailed');
}
