import { isOutOfRange } from '@prumo/domain/checklists';
import { parseDecimal } from '@prumo/domain/input';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Card from '../components/Card';
import IconButton from '../components/IconButton';
import Row from '../components/Row';
import useFormatters from '../hooks/useFormatters';
import useIsCompactHeight from '../hooks/useIsCompactHeight';
import { SIZES } from '../theme';
import InputFrame from './InputFrame';
import { applyKey, BACKSPACE_KEY } from './keypadText';
import OutOfRangeBadge from './OutOfRangeBadge';

/** A reading with its allowed range and the keypad. `onChange` receives the number, or null while there is none. */
export default function NumberInput({ task, value, onChange, ...frameProps }) {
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
    <InputFrame task={task} onKeyPress={handleKeyPress} {...frameProps}>
      <Card style={[styles.card, isCompact && styles.compactCard]}>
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
            {isOutside ? (
              <OutOfRangeBadge task={task} />
            ) : (
              <AppText variant="caption" isCentered>
                {t('evidence.allowed', { range })}
              </AppText>
            )}
          </View>
        )}
      </Card>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 8, paddingVertical: SIZES.gap },
  compactCard: { paddingTop: 0, paddingBottom: 6 },
  readingRow: { paddingLeft: SIZES.touchTarget },
  reading: { flex: 1, fontSize: 52, fontWeight: '700' },
  compactReading: { fontSize: 38 },
  // The badge and the caption have the same height, so the reading does not move while it is typed.
  range: { alignSelf: 'center', justifyContent: 'center', maxWidth: '100%', minHeight: 26 },
});
