import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme';
import ActionBar from './ActionBar';
import Fill from './Fill';

/** The gradient header, body and action bar of every screen, clear of the system bars and the keyboard. */
export default function ScreenFrame({ header, mainAction, secondaryAction, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const hasActions = Boolean(mainAction || secondaryAction);

  return (
    // Android draws edge to edge and does not resize the window, so both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.frame, { backgroundColor: colors.background }]}
    >
      <LinearGradient
        colors={[colors.headerStart, colors.headerEnd]}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={[styles.header, sideInsets, { paddingTop: insets.top + 10 }]}
      >
        {header}
      </LinearGradient>
      <Fill style={[sideInsets, !hasActions && { paddingBottom: insets.bottom }]}>{children}</Fill>
      {hasActions && (
        <ActionBar bottomInset={insets.bottom}>
          {secondaryAction}
          {mainAction}
        </ActionBar>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: { paddingBottom: 12, borderBottomLeftRadius: 24, borderBottomRightRadius: 24 },
});
