import { resolveDraft } from '@prumo/domain/labels';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import useActiveStore from '../../../hooks/useActiveStore';
import useFormatters from '../../../hooks/useFormatters';
import useIsKeyboardVisible from '../../../hooks/useIsKeyboardVisible';
import { SIZES, useTheme } from '../../../theme';
import useDrafts from './useDrafts';

/** Shows a draft that cannot be printed, or else the one that changed last, and opens all the chosen labels. */
export default function BatchSummary({ now }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { timezone } = useActiveStore();
  const { drafts, getCurrentDraft, findProblem } = useDrafts();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (drafts.length === 0 || isKeyboardVisible) return null;

  const shownDraft = drafts.find((draft) => findProblem(draft, now)) ?? drafts.at(-1);
  const problem = findProblem(shownDraft, now);
  const draft = getCurrentDraft(shownDraft);
  const caption = problem
    ? t(`labels.draftProblems.${problem}`)
    : t('labels.expiry', { time: formatDateTime(resolveDraft(draft, now, timezone).expiresAt, timezone) });

  return (
    <View style={{ backgroundColor: colors.surface }}>
      <Touchable
        aria-label={t('labels.chosen.title')}
        onPress={() => navigation.navigate('ChosenLabels')}
        style={styles.content}
      >
        <Fill>
          <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {`${draft.copyCount}× ${draft.productName}`}
          </AppText>
          <AppText variant="caption" color={problem && 'danger'} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {caption}
          </AppText>
        </Fill>
        <AppText variant="label" color="primary" maxFontSizeMultiplier={1.2}>
          {t(drafts.length > 1 ? 'labels.chosen.seeAll' : 'labels.chosen.see')}
        </AppText>
        <Icon name="chevron-right" color="primary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 4,
    width: '100%',
    maxWidth: SIZES.maxFormWidth,
    minHeight: SIZES.touchTarget,
    paddingLeft: SIZES.gutter,
    paddingRight: 8,
  },
});
