import { ScrollView, StyleSheet } from 'react-native';
import { SIZES } from '../theme';

/** The scrolling body of a form or detail screen: one centred column with the screen's gutter. */
export default function ScrollContent({ contentContainerStyle, ...scrollViewProps }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: SIZES.maxFormWidth,
    alignSelf: 'center',
    gap: SIZES.gap,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: SIZES.gap,
  },
});
