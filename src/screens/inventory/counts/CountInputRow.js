import {
  findQuantityIssue,
  getCountedQuantity,
  getCountKey,
  isBelowMinStock,
  mergeProductLines,
  parseCountedQuantity,
} from '@prumo/domain/inventory';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import TextField from '../../../components/fields/TextField';
import useAdapters from '../../../hooks/useAdapters';
import useFeedback from '../../../hooks/useFeedback';
import useFormatters from '../../../hooks/useFormatters';
import { commitDrafts, saveDraftText, selectDraftText, shareDraft } from '../../../state/inventory/countDrafts';
import { selectProductLines } from '../../../state/inventory/selectors';
import { selectUser } from '../../../state/scope/selectors';
import translateIssue from '../../../utils/translateIssue';
import CountRowFrame from './CountRowFrame';

const MAX_INLINE_UNIT_LENGTH = 4;
const SHARE_DELAY_MS = 3000;

export default function CountInputRow({ week, product }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { clock } = useAdapters();
  const { showToast } = useFeedback();
  const { formatError, formatNumberInput, formatReading } = useFormatters();
  const userId = useSelector((state) => selectUser(state).id);
  const productLines = useSelector((state) => selectProductLines(state, getCountKey(week), product.id), shallowEqual);
  const draftText = useSelector((state) => selectDraftText(state, week, product.id));
  // draftText changes only after the SQLite commit, which is too late for a controlled input.
  const [typedText, setTypedText] = useState(null);
  const [isFocused, setIsFocused] = useState(false);

  const { line, otherLines } = mergeProductLines(productLines);
  const savedQty = getCountedQuantity(product, line);
  const text = typedText ?? draftText ?? formatNumberInput(savedQty);
  const parsedQty = parseCountedQuantity(text);
  const issue = findQuantityIssue(parsedQty);
  const qty = issue ? null : parsedQty;
  const isUnitInline = product.unit.length <= MAX_INLINE_UNIT_LENGTH;

  const hasFormerUnit = line !== undefined && savedQty === null;
  const isOwnLine = ({ countedBy }) => countedBy === userId;
  const isLineInField = savedQty !== null && savedQty === qty;
  // While the field has a draft, it stands for the user's own lines.
  const notedLines = (isLineInField || !line ? otherLines : [line, ...otherLines]).filter(
    (notedLine) => hasFormerUnit || draftText === undefined || !isOwnLine(notedLine),
  );

  // The last field of a shelf keeps the focus, and a colleague can submit the count meanwhile.
  const shareText = useEffectEvent(() =>
    dispatch(shareDraft(week, product.id)).catch((error) => showToast(formatError(error), 'error')),
  );
  useEffect(() => {
    if (draftText === undefined) return undefined;
    const timer = clock.setTimeout(() => shareText(), SHARE_DELAY_MS);
    return () => clock.clearTimeout(timer);
  }, [clock, draftText]);

  async function saveText(newText) {
    setTypedText(newText);
    try {
      await dispatch(saveDraftText(week, product, newText));
    } catch (error) {
      setTypedText(null);
      showToast(formatError(error), 'error');
    }
  }

  async function commitText() {
    setIsFocused(false);
    try {
      await dispatch(commitDrafts({ productId: product.id }));
      setTypedText(null);
    } catch (error) {
      showToast(formatError(error), 'error');
    }
  }

  return (
    <CountRowFrame
      product={product}
      qty={qty}
      isLow={isBelowMinStock(product, qty)}
      line={isLineInField && !isOwnLine(line) ? line : undefined}
      otherLines={notedLines}
      hint={[
        qty !== null && text.includes('+') && `= ${formatReading(qty, product.unit)}`,
        !isUnitInline && `${t('products.unit')}: ${product.unit}`,
      ]
        .filter(Boolean)
        .join(' · ')}
      error={issue && translateIssue(t, issue, parsedQty)}
      // The decimal pad has no plus key.
      footer={
        isFocused &&
        qty !== null && (
          <Button
            variant="text"
            icon="plus"
            label={t('count.addTerm')}
            style={styles.addTerm}
            onPress={() => saveText(text.replace(/\+?$/, '+'))}
          />
        )
      }
    >
      <View style={styles.input}>
        <TextField
          aria-label={`${product.name} (${product.unit})`}
          keyboardType="decimal-pad"
          value={text}
          onChange={saveText}
          onFocus={() => setIsFocused(true)}
          onBlur={commitText}
          suffix={isUnitInline && <AppText variant="caption">{product.unit}</AppText>}
        />
      </View>
    </CountRowFrame>
  );
}

const styles = StyleSheet.create({
  input: { width: '44%' },
  addTerm: { alignSelf: 'flex-end', marginVertical: -8 },
});
