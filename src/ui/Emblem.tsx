import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { colour, type Tone } from './theme';

/** An icon set in a QR finder pattern. */
export function Emblem({ icon, tone = 'accent' }: { icon: LucideIcon; tone?: Tone }): ReactElement {
  return (
    <View style={[styles.frame, { borderColor: colour[tone] }]}>
      <View style={[styles.core, { backgroundColor: colour[tone] }]}>
        <Icon icon={icon} tone="onFill" size={32} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', padding: 12, borderWidth: 8, borderRadius: 32 },
  core: { width: 60, height: 60, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
});
