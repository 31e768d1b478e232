import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import ScrollContent from '../components/ScrollContent';
import useIsCompactHeight from '../hooks/useIsCompactHeight';
import useIsKeyboardVisible from '../hooks/useIsKeyboardVisible';
import { SIZES } from '../theme';
import Keypad from './Keypad';
import TaskGuidance from './TaskGuidance';

/**
 * The layout of every editable answer: `header`, the task's section, title and guidance, the input in `children`, and
 * `footer`. `onKeyPress` adds the keypad, which stays on screen while the rest scrolls. The system keyboard replaces it.
 */
export default function InputFrame({ task, header, footer, showsGuidance = true, onKeyPress, children }) {
  const isCompact = useIsCompactHeight();
  const isKeyboardVisible = useIsKeyboardVisible();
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

  // A warning, a long title or a large font can push the input out of the viewport.
  function handleKeyPress(key) {
    scrollViewRef.current.scrollTo({ y: Math.max(0, inputBottomRef.current - viewportHeightRef.current) });
    onKeyPress(key);
  }

  return (
    <>
      <ScrollContent
        ref={scrollViewRef}
        onLayout={handleViewportLayout}
        contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
      >
        {header}
        <View onLayout={handleInputLayout} style={[styles.input, isCompact && styles.compactInput]}>
          <View>
            {task.section ? (
              <AppText variant="caption" isCentered numberOfLines={1}>
                {task.section}
              </AppText>
            ) : null}
            <AppText role="heading" variant={isCompact ? 'heading' : 'title'} isCentered>
              {task.title}
            </AppText>
          </View>
          {showsGuidance && <TaskGuidance task={task} />}
          {children}
        </View>
        {footer}
      </ScrollContent>
      {onKeyPress && !isKeyboardVisible && <Keypad onKeyPress={handleKeyPress} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  compactContent: { gap: 6, paddingVertical: 8 },
  input: { flexGrow: 1, justifyContent: 'center', gap: SIZES.gap },
  compactInput: { gap: 6 },
});
