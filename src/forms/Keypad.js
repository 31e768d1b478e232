import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
// Four rows would cover the reading on a device in landscape.
const LANDSCAPE_KEY_ROWS = [
  ['1', '2', '3', '4', '5', SIGN_KEY],
  ['6', '7', '8', '9', '0', DECIMAL_KEY],
];
const MAX_LANDSCAPE_DEVICE_HEIGHT = 480;

/** The app's own keypad, because system keypads may lack a minus sign or a comma. */
export default function Keypad({ onKeyPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompactHeight();
  const keyRows = useWindowDimensions().height <= MAX_LANDSCAPE_DEVICE_HEIGHT ? LANDSCAPE_KEY_ROWS : KEY_ROWS;
  const keyLabels = { [SIGN_KEY]: t('keypad.sign'), [DECIMAL_KEY]: t('keypad.decimal') };
  const keyStyle = { backgroundColor: colors.surface, height: isCompact ? SIZES.touchTarget : SIZES.mainAction };
  const gap = isCompact ? 4 : 8;

  return (
    <View style={[styles.keypad, { gap, paddingVertical: gap, borderColor: colors.border }]}>
      {keyRows.map((keys) => (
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
  keypad: {
    width: '100%',
    maxWidth: SIZES.maxFormWidth,
    alignSelf: 'center',
    paddingHorizontal: SIZES.gutter,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: SIZES.controlRadius },
  keyText: { fontSize: 25, fontWeight: '500' },
});
