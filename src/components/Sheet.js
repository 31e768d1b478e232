import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, useTheme } from '../theme';
import AppText from './AppText';
import Fill from './Fill';
import IconButton from './IconButton';
import Row from './Row';
import ScrollContent from './ScrollContent';
import Toast from './Toast';

// On an iPhone the default is portrait only, which would rotate the screen.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** A bottom sheet that is open while mounted. iOS shows one at a time, so close it before a confirmation. */
export default function Sheet({ title, onClose, footer, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop, paddingTop: insets.top + SIZES.gutter }]}
      >
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        <View aria-modal style={[styles.sheet, { backgroundColor: colors.card, paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <Fill style={styles.title}>
              <AppText role="heading" variant="title" numberOfLines={4} maxFontSizeMultiplier={1.4}>
                {title}
              </AppText>
            </Fill>
            <IconButton icon="close" color="secondaryText" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollContent contentContainerStyle={footer && styles.contentAboveFooter}>{children}</ScrollContent>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
        <Toast />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.maxFormWidth,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  header: { alignItems: 'flex-start', paddingTop: 8, paddingLeft: SIZES.gutter, paddingRight: 6 },
  title: { paddingTop: SIZES.gap },
  // The footer holds this gap, so that it stays while the content scrolls.
  contentAboveFooter: { paddingBottom: 0 },
  footer: { gap: 8, paddingHorizontal: SIZES.gutter, paddingVertical: SIZES.gap },
});
