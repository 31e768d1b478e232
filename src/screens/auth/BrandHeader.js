import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Logo from '../../components/Logo';
import Row from '../../components/Row';
import useIsCompactHeight from '../../hooks/useIsCompactHeight';
import { SIZES } from '../../theme';

export default function BrandHeader({ hasBackButton }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // On a short screen, the full header and the keyboard would leave no room for the form.
  const isFull = !useIsCompactHeight();

  return (
    <View style={[styles.header, isFull && styles.fullHeader]}>
      <Row gap={SIZES.gap}>
        <Logo size={isFull ? 60 : 40} />
        <AppText variant="display" color="onHeader" maxFontSizeMultiplier={1} style={isFull && styles.fullName}>
          Prumo
        </AppText>
      </Row>
      {isFull && (
        <AppText color="onHeader" isCentered maxFontSizeMultiplier={1.3}>
          {t('auth.tagline')}
        </AppText>
      )}
      {hasBackButton && (
        <IconButton
          icon="arrow-left"
          color="onHeader"
          label={t('common.back')}
          onPress={navigation.goBack}
          style={styles.backButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center', gap: SIZES.gap },
  fullHeader: { paddingHorizontal: SIZES.gutter, paddingTop: 28, paddingBottom: SIZES.gutter },
  fullName: { fontSize: 40 },
  backButton: { position: 'absolute', top: 0, left: 6 },
});
