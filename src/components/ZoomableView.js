import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Fill from './Fill';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

const clampValue = (value, min, max) => Math.min(max, Math.max(min, value));

/** Fills its parent, and lets the user pinch, double-tap and drag `children`. */
export default function ZoomableView({ children }) {
  const { width, height } = useWindowDimensions();
  const [zoom, setZoom] = useState({ scale: 1, x: 0, y: 0 });

  function updateZoom(getChanges) {
    setZoom((currentZoom) => {
      const nextZoom = { ...currentZoom, ...getChanges(currentZoom) };
      const scale = clampValue(nextZoom.scale, 1, MAX_SCALE);
      const [maxX, maxY] = [width, height].map((size) => (size * (scale - 1)) / 2);
      return { scale, x: clampValue(nextZoom.x, -maxX, maxX), y: clampValue(nextZoom.y, -maxY, maxY) };
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => updateZoom(({ scale }) => ({ scale: scale * scaleChange }))),
    Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) => updateZoom(({ x, y }) => ({ x: x + changeX, y: y + changeY }))),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .onStart(() => updateZoom(({ scale }) => ({ scale: scale > 1 ? 1 : DOUBLE_TAP_SCALE }))),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.viewport}>
        <Fill style={{ transform: [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }] }}>
          {children}
        </Fill>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
