import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Row from '../components/Row';
import Touchable from '../components/Touchable';
import useAsyncAction from '../hooks/useAsyncAction';
import useHasElapsed from '../hooks/useHasElapsed';
import useIsCompactHeight from '../hooks/useIsCompactHeight';
import { SIZES, useTheme } from '../theme';
import InputFrame from './InputFrame';

const CHOICES = [
  { value: true, labelKey: 'answer.conforms', icon: 'check-circle-outline', color: 'done' },
  { value: false, labelKey: 'answer.doesNotConform', icon: 'close-circle-outline', color: 'late' },
];

// The second tap of a double tap would otherwise answer this task unseen.
const DOUBLE_TAP_INTERVAL_MS = 300;

/** One tap answers, so `onChange` can be async. `followsTap` tells that a tap on the previous task opened this one. */
export default function CheckInput({ value, followsTap, onChange, ...frameProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompactHeight();
  const isEnabled = useHasElapsed(followsTap ? DOUBLE_TAP_INTERVAL_MS : 0);
  const [chooseValue] = useAsyncAction(onChange);

  return (
    <InputFrame {...frameProps}>
      <Row gap={SIZES.gap} style={styles.choices}>
        {CHOICES.map((choice) => {
          const isSelected = choice.value === value;
          const contentColor = isSelected ? 'onStatus' : 'text';
          return (
            <Touchable
              key={choice.labelKey}
              aria-selected={isSelected}
              aria-label={t(choice.labelKey)}
              disabled={!isEnabled}
              onPress={() => chooseValue(choice.value)}
              style={[
                styles.choice,
                isCompact && styles.compactChoice,
                { backgroundColor: colors[isSelected ? choice.color : 'surface'] },
              ]}
            >
              <Icon name={choice.icon} color={contentColor} size={52} />
              <AppText variant="heading" color={contentColor} isCentered>
                {t(choice.labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  choices: { alignItems: 'stretch', marginTop: 6 },
  choice: {
    flex: 1,
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 48,
    borderRadius: SIZES.cardRadius,
  },
  compactChoice: { paddingVertical: 20 },
});
