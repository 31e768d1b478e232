import { PIN_LENGTH } from '@prumo/domain/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import ScrollContent from '../../components/ScrollContent';
import useAdapters from '../../hooks/useAdapters';
import useFormatters from '../../hooks/useFormatters';
import { SIZES, useTheme } from '../../theme';
import { reportUnexpectedError } from '../../utils/AppError';
import PinPad from './PinPad';

/** Reads a PIN and calls `onComplete(pin)` after its last digit. A rejection replaces `hint`. */
export default function PinEntry({ prompt, hint, onComplete, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatError } = useFormatters();
  const adapters = useAdapters();
  const [digits, setDigits] = useState('');
  const [error, setError] = useState(null);

  async function changeDigits(nextDigits) {
    // A complete PIN stays in state while `onComplete` runs, which prevents concurrent attempts.
    if (digits.length === PIN_LENGTH) return;
    setDigits(nextDigits);
    setError(null);
    if (nextDigits.length < PIN_LENGTH) return;

    try {
      await onComplete(nextDigits);
    } catch (caughtError) {
      reportUnexpectedError(adapters, caughtError);
      setError(caughtError);
    }
    setDigits('');
  }

  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <View style={styles.status}>
        <AppText role="heading" variant="title" isCentered>
          {prompt}
        </AppText>
        <Row accessible aria-label={t('auth.pin.progress', { digitCount: digits.length, length: PIN_LENGTH })} gap={18}>
          {Array.from({ length: PIN_LENGTH }, (_value, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                { borderColor: colors.primary },
                index < digits.length && { backgroundColor: colors.primary },
              ]}
            />
          ))}
        </Row>
        <AppText
          aria-live="polite"
          variant="caption"
          color={error ? 'danger' : 'secondaryText'}
          isCentered
          style={styles.hint}
        >
          {error ? formatError(error) : hint}
        </AppText>
      </View>
      <PinPad onDigit={(digit) => changeDigits(digits + digit)} onErase={() => changeDigits(digits.slice(0, -1))} />
      {children}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 8 },
  status: { alignItems: 'center', gap: SIZES.gutter },
  dot: { width: 18, height: 18, borderWidth: 2, borderRadius: 9 },
  hint: { minHeight: 40, maxWidth: 380 },
});
