import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Row from '../components/Row';
import Touchable from '../components/Touchable';
import useIsCompactHeight from '../hooks/useIsCompactHeight';
import { SIZES, useTheme } from '../theme';
import InputFrame from './InputFrame';

const CHOICES = [
  { value: true, labelKey: 'answer.conforms', icon: 'check-circle-outline', color: 'done' },
  { value: false, labelKey: 'answer.doesNotConform', icon: 'close-circle-outline', color: 'late' },
];

export default function CheckInput({ value, onChange, ...frameProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompactHeight();

  return (
    <InputFrame {...frameProps}>
      <Row role="radiogroup" gap={SIZES.gap} style={styles.choices}>
        {CHOICES.map((choice) => {
          const isChecked = choice.value === value;
          const contentColor = isChecked ? 'onStatus' : 'text';
          return (
            <Touchable
              key={choice.labelKey}
              role="radio"
              aria-checked={isChecked}
              aria-label={t(choice.labelKey)}
              onPress={() => onChange(choice.value)}
              style={[
                styles.choice,
                isCompact && styles.compactChoice,
                { backgroundColor: colors[isChecked ? choice.color : 'surface'] },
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
