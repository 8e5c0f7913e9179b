import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, type RowProps } from './Row';
import { colour } from './theme';

interface Props extends Pick<RowProps, 'label' | 'detail' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The system's switch is half our least size, so the whole row is the switch. */
export function Toggle({ value, onChange, ...rest }: Props): ReactElement {
  return (
    <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} {...rest}>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 4, borderRadius: 16, borderWidth: 2, borderColor: colour.outline },
  trackOn: { backgroundColor: colour.accent, borderColor: colour.accent, alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colour.muted },
  thumbOn: { backgroundColor: colour.onFill },
});
