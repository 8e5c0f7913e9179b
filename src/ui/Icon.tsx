import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colour, type Tone } from './theme';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** Decoration only: the text or the control beside it carries the meaning. */
export function Icon({ icon: Glyph, tone = 'text', size = 22 }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={colour[tone]} size={size} />
    </View>
  );
}
