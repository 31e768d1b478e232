import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext } from '../hooks/useFeedback';
import { SIZES } from '../theme';
import Banner from './Banner';

/** Shows the current toast at the top, where the keyboard cannot cover it. */
export default function Toast() {
  const toast = useContext(ToastContext);
  const insets = useSafeAreaInsets();
  if (!toast) return null;
  return (
    <View style={[styles.toast, { top: insets.top + 8 }]}>
      <Banner variant={toast.variant} message={toast.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.maxFormWidth,
    paddingHorizontal: SIZES.gutter,
    pointerEvents: 'none',
  },
});
