import { isOutOfRange } from '@prumo/domain/checklists';
import { parseDecimal } from '@prumo/domain/input';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Badge from '../components/Badge';
import Card from '../components/Card';
import IconButton from '../components/IconButton';
import Row from '../components/Row';
import useFormatters from '../hooks/useFormatters';
import useIsCompactHeight from '../hooks/useIsCompactHeight';
import { SIZES } from '../theme';
import Keypad from './Keypad';
import { applyKey, BACKSPACE_KEY } from './keypadText';

/** A reading with its allowed range and the keypad. `onChange` receives the number, or null while there is none. */
export default function NumberInput({ task, value, onChange }) {
  const { t } = useTranslation();
  const { formatRange } = useFormatters();
  const isCompact = useIsCompactHeight();
  const [text, setText] = useState(String(value ?? '').replace('.', ','));
  const isOutside = isOutOfRange(task, value);
  const range = formatRange(task);
  const color = (isOutside && 'danger') || (text ? 'text' : 'secondaryText');

  function handleKeyPress(key) {
    const nextText = applyKey(text, key);
    setText(nextText);
    onChange(parseDecimal(nextText).value ?? null);
  }

  return (
    <>
      <Card style={styles.card}>
        <Row gap={0} style={styles.readingRow}>
          <AppText
            aria-live="polite"
            color={color}
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
            style={[styles.reading, isCompact && styles.compactReading]}
          >
            {text.replace('-', '−') || '__'}
            {task.unit ? <AppText variant="title" color={color}>{` ${task.unit}`}</AppText> : null}
          </AppText>
          <IconButton
            icon="backspace-outline"
            label={t('keypad.backspace')}
            disabled={!text}
            onPress={() => handleKeyPress(BACKSPACE_KEY)}
          />
        </Row>
        {range && (
          <View style={styles.range}>
            <AppText variant="caption">{t('evidence.allowed', { range })}</AppText>
            {/* The slot keeps its height, so the keys do not move under the finger. */}
            <View style={styles.badgeSlot}>
              {isOutside && <Badge color="late" icon="alert" label={t('evidence.outOfRange')} />}
            </View>
          </View>
        )}
      </Card>
      <Keypad isCompact={isCompact} onKeyPress={handleKeyPress} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 8 },
  readingRow: { paddingLeft: SIZES.touchTarget },
  reading: { flex: 1, fontSize: 52, fontWeight: '700' },
  compactReading: { fontSize: 38 },
  range: { alignItems: 'center', gap: 4 },
  badgeSlot: { minHeight: 26 },
});
