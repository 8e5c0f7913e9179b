import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from './port';

export const haptics: Haptics = {
  tap: () => trigger('impactLight'),
};
