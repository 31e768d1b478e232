import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Row from '../components/Row';
import Touchable from '../components/Touchable';
import { SIZES, useTheme } from '../theme';

const CHOICES = [
  { value: true, labelKey: 'answer.conforms', icon: 'check-circle-outline', color: 'done' },
  { value: false, labelKey: 'answer.doesNotConform', icon: 'close-circle-outline', color: 'late' },
];

export default function CheckInput({ value, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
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
            style={[styles.choice, { backgroundColor: colors[isChecked ? choice.color : 'surface'] }]}
          >
            <Icon name={choice.icon} color={contentColor} size={52} />
            <AppText variant="heading" color={contentColor} isCentered>
              {t(choice.labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  choices: { alignItems: 'stretch' },
  choice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 170,
    padding: 8,
    borderRadius: SIZES.cardRadius,
  },
});
