import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { viewDocument } from '@react-native-documents/viewer';
import { Linking, Platform, Share } from 'react-native';
import { writeAppleMaps, writeGeo } from '../../domain/payload/geo';
import { withTemporaryFile } from '../files/temporary.native';
import { addContact } from './addContact.native';
import type { Handoff } from './port';

const isIos = Platform.OS === 'ios';

export const handoff: Handoff = {
  // Android matches a scheme by its exact case, and apps register theirs in lower case.
  open: href => Linking.openURL(href.replace(/^(?!LPA:)[^:]+/, scheme => scheme.toLowerCase())),
  knowsIfMailIsSetUp: !isIos,
  openMap: place => Linking.openURL(isIos ? writeAppleMaps(place) : writeGeo(place)),
  addContact,
  // Calendars tend to ignore a shared file, but take one that is viewed.
  async addEvent(ics) {
    await withTemporaryFile('event.ics', utf8fromStringLoose(ics), uri =>
      viewDocument({ uri, mimeType: 'text/calendar' }),
    );
  },
  shareText: async message => void (await Share.share({ message })),
  openSystemSettings: () => Linking.openSettings(),
};
