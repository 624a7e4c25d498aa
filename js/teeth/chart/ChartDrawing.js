import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {useStrings} from '../../strings/LocalizationProvider';
import {useToothColors} from '../../theme/toothColors';
import {useToothNotation} from '../ToothNotationProvider';
import {CHART_VIEW_BOX, getChartTeeth} from './chartGeometry';
import {buildBackgroundShapes, buildToothShapes} from './chartShapes';
import {ShapeList} from './ShapeList';
import {getToothState} from './toothStates';

const ToothDrawing = memo(function ToothDrawing({toothNumber, state, notation, colors}) {
  return <ShapeList shapes={buildToothShapes({toothNumber, state, notation, colors})} />;
});

export function ChartDrawing({lines, anchorTooth, hasPrimaryTeeth}) {
  const strings = useStrings();
  const notation = useToothNotation();
  const colors = useToothColors();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={CHART_VIEW_BOX}>
        <ShapeList shapes={buildBackgroundShapes({lines, hasPrimaryTeeth, strings, colors})} />
        {getChartTeeth(hasPrimaryTeeth).map(toothNumber => (
          <ToothDrawing
            key={toothNumber}
            toothNumber={toothNumber}
            state={getToothState(toothNumber, lines, anchorTooth)}
            notation={notation}
            colors={colors}
          />
        ))}
      </Svg>
    </View>
  );
}
