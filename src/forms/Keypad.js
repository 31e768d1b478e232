import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Row from '../components/Row';
import Touchable from '../components/Touchable';
import useIsCompactHeight from '../hooks/useIsCompactHeight';
import { SIZES, useTheme } from '../theme';
import { DECIMAL_KEY, SIGN_KEY } from './keypadText';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [SIGN_KEY, '0', DECIMAL_KEY],
];

/** The app's own keypad, because system keypads may lack a minus sign or a comma. */
export default function Keypad({ onKeyPress, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompactHeight();
  const keyLabels = { [SIGN_KEY]: t('keypad.sign'), [DECIMAL_KEY]: t('keypad.decimal') };
  const keyStyle = { backgroundColor: colors.surface, height: isCompact ? SIZES.touchTarget : SIZES.mainAction };
  const gap = isCompact ? 4 : 8;

  return (
    <View style={[{ gap }, style]}>
      {KEY_ROWS.map((keys) => (
        <Row key={keys[0]} gap={gap}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={keyLabels[key] ?? key}
              onPress={() => onKeyPress(key)}
              style={[styles.key, keyStyle]}
            >
              <AppText maxFontSizeMultiplier={1.3} style={styles.keyText}>
                {key}
              </AppText>
            </Touchable>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: SIZES.controlRadius },
  keyText: { fontSize: 25, fontWeight: '500' },
});
