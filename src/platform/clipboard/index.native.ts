import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from './port';

export const clipboard: Clipboard = {
  write: async text => SystemClipboard.setString(text),
  read: () => SystemClipboard.getString(),
};
