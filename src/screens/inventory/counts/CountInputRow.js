import { parseCountedQuantity } from '@prumo/domain/inventory';
import { quantitySchema } from '@prumo/domain/validation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import TextField from '../../../components/fields/TextField';
import useFeedback from '../../../hooks/useFeedback';
import useFormatters from '../../../hooks/useFormatters';
import { saveDraftText, selectDraftText } from '../../../state/inventory/counts';
import translateIssue from '../../../utils/translateIssue';
import CountRowFrame from './CountRowFrame';

const MAX_INLINE_UNIT_LENGTH = 4;

export default function CountInputRow({ product, savedQty, draftSource }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const { formatError, formatNumberInput } = useFormatters();
  const draftText = useSelector((state) => selectDraftText(state, draftSource, product.id));
  // draftText changes only after the SQLite commit, which is too late for a controlled input.
  const [typedText, setTypedText] = useState(null);
  const text = typedText ?? draftText ?? formatNumberInput(savedQty);
  const qty = parseCountedQuantity(text);
  const issue = qty === null ? undefined : quantitySchema.safeParse(qty).error?.issues[0];
  const isUnitInline = product.unit.length <= MAX_INLINE_UNIT_LENGTH;

  async function saveText(newText) {
    setTypedText(newText);
    try {
      await dispatch(saveDraftText(draftSource, product.id, newText));
    } catch (error) {
      setTypedText(null);
      showToast(formatError(error), 'error');
    }
  }

  return (
    <CountRowFrame
      product={product}
      qty={issue ? null : qty}
      hint={!isUnitInline && `${t('products.unit')}: ${product.unit}`}
      error={issue && translateIssue(t, issue, qty)}
    >
      <View style={styles.input}>
        <TextField
          aria-label={`${product.name} (${product.unit})`}
          keyboardType="decimal-pad"
          value={text}
          onChange={saveText}
          suffix={isUnitInline && <AppText variant="caption">{product.unit}</AppText>}
        />
      </View>
    </CountRowFrame>
  );
}

const styles = StyleSheet.create({
  input: { width: '44%' },
});
