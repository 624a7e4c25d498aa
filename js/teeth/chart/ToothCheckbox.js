import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useStrings} from '../../strings/LocalizationProvider';
import {RADII} from '../../theme/metrics';
import {PRESSED_TOOTH_COLOR} from '../../theme/toothColors';
import {Touchable} from '../../ui/Touchable';
import {useToothFormatters} from '../useToothFormatters';
import {CHART_HEIGHT, CHART_WIDTH, TOOTH_GEOMETRY} from './chartGeometry';

/** Returns the square inscribed in the crown, so that no corner reaches a neighbour's wedge. */
function getFrameStyle(toothNumber) {
  const {center, radius} = TOOTH_GEOMETRY[toothNumber];
  const size = radius * Math.SQRT2;
  return {
    left: `${(100 * (center.x - size / 2)) / CHART_WIDTH}%`,
    top: `${(100 * (center.y - size / 2)) / CHART_HEIGHT}%`,
    width: `${(100 * size) / CHART_WIDTH}%`,
    height: `${(100 * size) / CHART_HEIGHT}%`,
  };
}

export const ToothCheckbox = memo(function ToothCheckbox({toothNumber, state, isPressed, onPressedChange, onPress}) {
  const strings = useStrings();
  const {formatToothNumbers, formatTeethInWords} = useToothFormatters();
  const stateName = {pontic: strings.teeth.pontic, anchor: strings.teeth.anchor}[state];
  const labelParts = [formatToothNumbers([toothNumber]), formatTeethInWords([toothNumber]), stateName];
  return (
    <Touchable
      role="checkbox"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={state !== 'unselected'}
      onPressIn={() => onPressedChange(toothNumber)}
      onPressOut={() => onPressedChange(null)}
      onPress={() => onPress(toothNumber)}
      style={[styles.checkbox, getFrameStyle(toothNumber), isPressed && styles.pressed]}
    />
  );
});

const styles = StyleSheet.create({
  checkbox: {position: 'absolute', borderRadius: RADII.full, outlineOffset: 9},
  pressed: {backgroundColor: PRESSED_TOOTH_COLOR, boxShadow: `0 0 0 14px ${PRESSED_TOOTH_COLOR}`},
});
