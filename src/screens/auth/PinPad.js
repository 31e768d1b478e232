import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Fill from '../../components/Fill';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { SIZES, useTheme } from '../../theme';

const DIGIT_ROWS = ['123', '456', '789'];

export default function PinPad({ onDigit, onErase }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  const renderDigit = (digit) => (
    <Touchable
      key={digit}
      aria-label={digit}
      onPress={() => onDigit(digit)}
      style={[styles.key, { backgroundColor: colors.surface }]}
    >
      <AppText variant="display" maxFontSizeMultiplier={1.3} style={styles.digit}>
        {digit}
      </AppText>
    </Touchable>
  );

  return (
    <View style={styles.pad}>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits}>{[...digits].map(renderDigit)}</Row>
      ))}
      <Row>
        <Fill />
        {renderDigit('0')}
        <Touchable aria-label={t('keypad.backspace')} onPress={onErase} style={styles.key}>
          <Icon name="backspace-outline" color="primary" size={26} />
        </Touchable>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { width: '100%', maxWidth: 380, alignSelf: 'center', gap: 8 },
  key: { flex: 1, aspectRatio: 1.6, alignItems: 'center', justifyContent: 'center', borderRadius: SIZES.controlRadius },
  digit: { fontWeight: '500' },
});
