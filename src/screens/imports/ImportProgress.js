import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Fill from '../../components/Fill';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import ScrollContent from '../../components/ScrollContent';
import { SIZES, useTheme } from '../../theme';

const STEPS = ['checking', 'saving', 'syncing'];

export default function ImportProgress({ step }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stepIndex = STEPS.indexOf(step);
  const label = t(`imports.steps.${step}`);

  return (
    <ScrollContent>
      <Card>
        <Row gap={SIZES.gap}>
          <ActivityIndicator color={colors.primary} />
          <Fill>
            <AppText variant="heading" aria-live="polite">
              {label}
            </AppText>
            <AppText variant="caption">
              {t('imports.stepNumber', { number: stepIndex + 1, total: STEPS.length })}
            </AppText>
          </Fill>
        </Row>
        <ProgressBar
          label={label}
          total={STEPS.length}
          segments={[
            { color: 'done', value: stepIndex },
            { color: 'pending', value: 1 },
          ]}
        />
      </Card>
    </ScrollContent>
  );
}
