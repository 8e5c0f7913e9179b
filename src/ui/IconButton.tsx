import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { radius, type Tone } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: LucideIcon;
  tone?: Tone;
}

export function IconButton({ icon, tone = 'accent', style, ...rest }: Props): ReactElement {
  return (
    <Touchable style={[styles.button, style]} {...rest}>
      <Icon icon={icon} tone={tone} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.m },
});
