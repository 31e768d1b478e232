import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Fill from '../../../../components/Fill';
import ProgressBar from '../../../../components/ProgressBar';
import Row from '../../../../components/Row';

export default function SectionScoreRow({ score: { section, scorePercent, conformingCount, scoredCount } }) {
  const { t } = useTranslation();
  const name = section ?? t('scores.noSection');
  const segments = [
    { value: conformingCount, color: 'done' },
    { value: scoredCount - conformingCount, color: 'late' },
  ];

  return (
    <View style={styles.row}>
      <Row>
        <Fill>
          <AppText>{name}</AppText>
        </Fill>
        <AppText variant="label">{scorePercent === null ? t('answer.notApplicable') : `${scorePercent}%`}</AppText>
      </Row>
      {scoredCount > 0 && <ProgressBar label={name} segments={segments} total={scoredCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4 },
});
