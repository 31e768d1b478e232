import { resolveDraft } from '@prumo/domain/labels';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import Fill from '../../components/Fill';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import useActiveStore from '../../hooks/useActiveStore';
import useFeedback from '../../hooks/useFeedback';
import useFormatters from '../../hooks/useFormatters';
import useIsCompactHeight from '../../hooks/useIsCompactHeight';
import useIsKeyboardVisible from '../../hooks/useIsKeyboardVisible';
import { draftsCleared } from '../../state/labels/slice';
import { SIZES, useTheme } from '../../theme';
import DraftPreview from './DraftPreview';

const PREVIEW_SIZE = { maxWidth: 216, maxHeight: 144 };
const MAX_LISTED_DRAFT_COUNT = 4;

/** Shows what the next job holds, with a preview of the draft that changed last. */
export default function BatchSummary({ drafts, now, onOpen }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { requestConfirmation } = useFeedback();
  const { formatDateTime } = useFormatters();
  const store = useActiveStore();
  // In a compact window the preview would leave no room for the products.
  const hasPreview = !useIsCompactHeight();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (drafts.length === 0 || isKeyboardVisible) return null;

  const lastDraft = drafts[drafts.length - 1];
  const { expiresAt } = resolveDraft(lastDraft, now, store.timezone);
  const listedDrafts = hasPreview ? drafts.slice(-MAX_LISTED_DRAFT_COUNT).reverse() : [lastDraft];
  const unlistedCount = drafts.length - listedDrafts.length;

  async function clearDrafts() {
    const question = { title: t('labels.clearTitle'), confirmLabel: t('common.selectNone'), isDestructive: true };
    if (await requestConfirmation(question)) dispatch(draftsCleared(store.id));
  }

  const renderDraftLine = (draft, index) => (
    <Row key={draft.id} gap={4}>
      <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.shrinking}>
        {`${draft.copyCount}× ${draft.productName}`}
      </AppText>
      {unlistedCount > 0 && index === listedDrafts.length - 1 && (
        <AppText variant="caption" maxFontSizeMultiplier={1.2}>{`+${unlistedCount}`}</AppText>
      )}
    </Row>
  );

  return (
    <View style={{ backgroundColor: colors.surface }}>
      <Row gap={SIZES.gap} style={[styles.content, hasPreview && styles.withPreview]}>
        {hasPreview && <DraftPreview draft={lastDraft} now={now} {...PREVIEW_SIZE} />}
        <Fill style={!hasPreview && styles.inline}>
          <View style={styles.shrinking}>
            {listedDrafts.map(renderDraftLine)}
            {!hasPreview && (
              <AppText variant="caption" maxFontSizeMultiplier={1.2}>
                {t('labels.expiry', { time: formatDateTime(expiresAt, store.timezone) })}
              </AppText>
            )}
          </View>
          <Row gap={0}>
            <IconButton icon="pencil-outline" label={t('labels.editDetails')} onPress={() => onOpen(lastDraft)} />
            <IconButton icon="trash-can-outline" label={t('common.selectNone')} onPress={clearDrafts} />
          </Row>
        </Fill>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: SIZES.maxFormWidth,
    alignSelf: 'center',
    paddingLeft: SIZES.gutter,
    paddingRight: 8,
  },
  withPreview: { paddingVertical: 8 },
  inline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  shrinking: { flexShrink: 1 },
});
