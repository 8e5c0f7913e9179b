import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { toSvgPath, type Matrix } from '../domain/make/matrix';
import { colour, radius } from './theme';

interface Props {
  matrix: Matrix;
  label: string;
  width: DimensionValue;
}

/** Dark on white with its quiet zone, whatever lies behind it. */
export const CodePicture = memo(function CodePicture({ matrix, label, width }: Props): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.paper, { width, aspectRatio: matrix.width / matrix.height }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${matrix.width} ${matrix.height}`}>
        <Path d={toSvgPath(matrix)} fill={colour.ink} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  paper: { alignSelf: 'center', borderRadius: radius.s, backgroundColor: colour.paper },
});
