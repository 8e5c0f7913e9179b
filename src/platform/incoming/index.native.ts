import { unlink } from '@dr.pogodin/react-native-fs';
import { Linking } from 'react-native';
import { percentDecode } from '../../domain/link/query';
import { INBOX, pathOf, sweepTemporaryFiles } from '../files/temporary.native';
import type { Arrival, Incoming } from './port';

/** MainActivity turns what Android shares into a link, so that React Native's Linking delivers it. */
const SHARED_TEXT = 'shared-text:';

function arrivalOf(uri: string | null): Arrival | null {
  if (uri?.startsWith(SHARED_TEXT)) return { text: percentDecode(uri.slice(SHARED_TEXT.length)).trim() };
  if (uri?.startsWith('content:')) return { picture: { uri, discard: async () => undefined } };
  // The only files that we take, and so the only ones that we delete, are the copies that iOS makes for us.
  const name = uri?.startsWith('file:') ? /\/Inbox\/([^/]+)$/.exec(pathOf(uri))?.[1] : undefined;
  return uri && name ? { picture: { uri, discard: () => unlink(`${INBOX}/${name}`) } } : null;
}

export const incoming: Incoming = {
  listen(onArrival) {
    function receive(uri: string | null): void {
      const arrival = arrivalOf(uri);
      if (arrival) onArrival(arrival);
    }
    void Linking.getInitialURL().then(uri => {
      receive(uri ?? null);
      return sweepTemporaryFiles(uri ?? '');
    });
    const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
    return () => subscription.remove();
  },
};
