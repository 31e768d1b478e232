import { getLatestAnswers } from '@prumo/domain/checklists';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import useFormatters from '../../../hooks/useFormatters';
import { SIZES, useTheme } from '../../../theme';

/** Shows what was just saved for `task`, and leads back to it. */
export default function PreviousAnswerRow({ run, task, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAnswerValue } = useFormatters();
  const answer = getLatestAnswers(run.answers).get(task.id);
  if (!answer) return null;

  return (
    <Touchable onPress={onPress} style={[styles.row, { borderColor: colors.border }]}>
      <Fill>
        <AppText variant="caption" numberOfLines={1}>
          {task.title}
        </AppText>
        <AppText variant="label" color={answer.value === false ? 'danger' : 'text'} numberOfLines={1}>
          {t('run.savedAnswer', { value: formatAnswerValue(task, answer) })}
        </AppText>
      </Fill>
      <Icon name="undo" color="primary" size={20} />
      <AppText variant="label" color="primary">
        {t('run.changePrevious')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SIZES.gap,
    borderWidth: 1,
    borderRadius: SIZES.controlRadius,
  },
});
