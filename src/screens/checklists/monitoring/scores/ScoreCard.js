import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import Fill from '../../../../components/Fill';
import Row from '../../../../components/Row';
import { SIZES } from '../../../../theme';
import TrendButton from '../TrendButton';
import SectionScoreRow from './SectionScoreRow';

/** The score of `run`, overall and by section. Renders nothing for a run without one. */
export default function ScoreCard({ run }) {
  const { t } = useTranslation();
  const { scorePercent, conformingCount, scoredCount, sectionScores } = run;
  if (scorePercent == null) return null;

  return (
    <Card>
      <Row gap={SIZES.gap}>
        <AppText variant="display">{`${scorePercent}%`}</AppText>
        <Fill>
          <AppText variant="label">{t('scores.conformingCount', { conformingCount, scoredCount })}</AppText>
          <AppText variant="caption">{t('scores.excludesSkipped')}</AppText>
        </Fill>
      </Row>
      {sectionScores.map((score) => (
        <SectionScoreRow key={score.section} score={score} />
      ))}
      <TrendButton
        run={run}
        label={t('scores.open')}
        routeName="Scores"
        parameters={{ title: run.name, companyId: run.companyId }}
      />
    </Card>
  );
}
