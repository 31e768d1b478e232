import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import Fill from '../components/Fill';
import IconButton from '../components/IconButton';
import Row from '../components/Row';
import ZoomableView from '../components/ZoomableView';
import { SIZES, useTheme } from '../theme';
import StoredPhoto from './StoredPhoto';

/** Shows a stored photo full screen while mounted. */
export default function PhotoViewer({ photoKey, title, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [status, setStatus] = useState('loading');

  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {/* On Android a Modal is outside the app's own gesture root. */}
      <GestureHandlerRootView
        style={[styles.viewer, { backgroundColor: colors.ink, paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row style={styles.header}>
          <Fill>
            <AppText role="heading" variant="heading" color="paper" numberOfLines={2}>
              {title}
            </AppText>
          </Fill>
          {status === 'loading' && <ActivityIndicator aria-label={t('common.loading')} color={colors.paper} />}
          <IconButton icon="close" color="paper" label={t('common.close')} onPress={onClose} />
        </Row>
        {status === 'failed' ? (
          <View style={styles.failure}>
            <Banner variant="error" message={t('evidence.photoFailed')} onPress={() => setStatus('loading')} />
          </View>
        ) : (
          <ZoomableView>
            <StoredPhoto
              path={`/media/${photoKey}`}
              accessible
              accessibilityLabel={t('evidence.photoOf', { title })}
              contentFit="contain"
              allowDownscaling={false}
              onLoad={() => setStatus('loaded')}
              onError={() => setStatus('failed')}
              style={StyleSheet.absoluteFill}
            />
          </ZoomableView>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  header: { paddingLeft: SIZES.gutter, paddingRight: 6, paddingVertical: 6 },
  failure: { flex: 1, justifyContent: 'center', padding: SIZES.gutter },
});
