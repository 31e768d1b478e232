import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../components/AppText';
import useIsCompactHeight from '../hooks/useIsCompactHeight';
import useIsKeyboardVisible from '../hooks/useIsKeyboardVisible';
import { SIZES } from '../theme';
import Keypad from './Keypad';

// In a lower window, such as a phone in landscape, a fixed keypad would cover the reading.
const MIN_FIXED_KEYPAD_WINDOW_HEIGHT = 500;

/**
 * The layout of every editable answer: `header`, the task's title, the input in `children`, and `footer`.
 * `onKeyPress` adds the keypad, which stays on screen while the rest scrolls. The system keyboard replaces it.
 */
export default function InputFrame({ task, header, footer, onKeyPress, children }) {
  const isCompact = useIsCompactHeight();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isKeypadFixed = useWindowDimensions().height >= MIN_FIXED_KEYPAD_WINDOW_HEIGHT;
  const scrollViewRef = useRef(null);
  const viewportHeightRef = useRef(0);
  const inputBottomRef = useRef(0);

  function handleViewportLayout({ nativeEvent: { layout } }) {
    viewportHeightRef.current = layout.height;
    // The only text field is at the end of `footer`.
    if (isKeyboardVisible) scrollViewRef.current.scrollToEnd();
  }

  function handleInputLayout({ nativeEvent: { layout } }) {
    inputBottomRef.current = layout.y + layout.height;
  }

  // A very long title or a large font pushes the input out of the viewport.
  function handleFixedKeyPress(key) {
    scrollViewRef.current.scrollTo({ y: Math.max(0, inputBottomRef.current - viewportHeightRef.current) });
    onKeyPress(key);
  }

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onLayout={handleViewportLayout}
        contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
      >
        {header}
        <View onLayout={handleInputLayout} style={[styles.input, isCompact && styles.compactInput]}>
          <AppText role="heading" variant={isCompact ? 'heading' : 'title'} isCentered>
            {task.title}
          </AppText>
          {children}
        </View>
        {onKeyPress && !isKeypadFixed && <Keypad onKeyPress={onKeyPress} />}
        {footer}
      </ScrollView>
      {onKeyPress && isKeypadFixed && !isKeyboardVisible && (
        <Keypad onKeyPress={handleFixedKeyPress} style={styles.fixedKeypad} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, width: '100%', maxWidth: SIZES.maxFormWidth, alignSelf: 'center' },
  content: { flexGrow: 1, gap: SIZES.gap, paddingHorizontal: SIZES.gutter, paddingTop: SIZES.gap, paddingBottom: 8 },
  compactContent: { gap: 6, paddingTop: 8 },
  input: { flexGrow: 1, justifyContent: 'center', gap: SIZES.gap },
  compactInput: { gap: 6 },
  fixedKeypad: { paddingHorizontal: SIZES.gutter, paddingTop: 4, paddingBottom: 8 },
});
