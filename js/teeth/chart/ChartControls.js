import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {triggerHaptic} from '../../../src/components/Haptics';
import {CHART_WIDTH, findNearestTooth, getChartTeeth} from './chartGeometry';
import {ToothCheckbox} from './ToothCheckbox';
import {getToothState} from './toothStates';

/**
 * The controls over the drawing: one surface that gives a touch to the nearest tooth, and a checkbox on each crown.
 * They are views, because react-native-svg passes neither a role nor a checked state to its native shapes.
 */
export function ChartControls({lines, anchorTooth, hasPrimaryTeeth, onPressTooth}) {
  const teeth = getChartTeeth(hasPrimaryTeeth);
  const [pressedTooth, setPressedTooth] = useState(null);
  const surfaceWidthRef = useRef(CHART_WIDTH);
  // onPressOut can clear pressedTooth before onPress is called.
  const touchedToothRef = useRef(null);
  const onPressToothRef = useRef(onPressTooth);

  useLayoutEffect(() => {
    onPressToothRef.current = onPressTooth;
  });

  const pressTooth = useCallback(toothNumber => {
    triggerHaptic('selection');
    onPressToothRef.current(toothNumber);
  }, []);

  function handleLayout({nativeEvent}) {
    surfaceWidthRef.current = nativeEvent.layout.width;
  }

  function handlePressIn({nativeEvent: {locationX, locationY}}) {
    const scale = CHART_WIDTH / surfaceWidthRef.current;
    touchedToothRef.current = findNearestTooth({x: locationX * scale, y: locationY * scale}, teeth);
    setPressedTooth(touchedToothRef.current);
  }

  function handlePress() {
    // A key press on the surface has no location, and so no tooth.
    if (touchedToothRef.current) {
      pressTooth(touchedToothRef.current);
      touchedToothRef.current = null;
    }
  }

  return (
    <>
      <Pressable
        testID="tooth-chart-surface"
        accessible={false}
        importantForAccessibility="no"
        tabIndex={-1}
        onLayout={handleLayout}
        onPressIn={handlePressIn}
        onPressOut={() => setPressedTooth(null)}
        onPress={handlePress}
        style={StyleSheet.absoluteFill}
      />
      {teeth.map(toothNumber => (
        <ToothCheckbox
          key={toothNumber}
          toothNumber={toothNumber}
          state={getToothState(toothNumber, lines, anchorTooth)}
          isPressed={toothNumber === pressedTooth}
          onPressedChange={setPressedTooth}
          onPress={pressTooth}
        />
      ))}
    </>
  );
}
