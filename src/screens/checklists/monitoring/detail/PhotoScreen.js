import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import AppText from '../../../../components/AppText';
import Banner from '../../../../components/Banner';
import Fill from '../../../../components/Fill';
import IconButton from '../../../../components/IconButton';
import Row from '../../../../components/Row';
import ZoomableView from '../../../../components/ZoomableView';
import StoredPhoto from '../../../../forms/StoredPhoto';
import { SIZES, useTheme } from '../../../../theme';

/** Shows the stored photo of the route parameter `photoKey` full screen, under `title`. */
export default function PhotoScreen({ navigation, route }) {
  const { photoKey, title } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [status, setStatus] = useState('loading');

  return (
    <SafeAreaView style={[styles.viewer, { backgroundColor: colors.ink }]}>
      <Row style={styles.header}>
        <Fill>
          <AppText role="heading" variant="heading" color="paper" numberOfLines={2}>
            {title}
          </AppText>
        </Fill>
        {status === 'loading' && <ActivityIndicator aria-label={t('common.loading')} color={colors.paper} />}
        <IconButton icon="close" color="paper" label={t('common.close')} onPress={navigation.goBack} />
      </Row>
      {status === 'failed' ? (
        <View style={styles.failure}>
          <Banner variant="error" message={t('evidence.photoFailed')} onPress={() => setStatus('loading')} />
        </View>
      ) : (
        <ZoomableView>
          <StoredPhoto
            photoKey={photoKey}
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
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  header: { paddingLeft: SIZES.gutter, paddingRight: 6, paddingVertical: 6 },
  failure: { flex: 1, justifyContent: 'center', padding: SIZES.gutter },
});
