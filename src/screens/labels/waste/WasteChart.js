import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import ProgressBar from '../../../components/ProgressBar';
import Row from '../../../components/Row';
import SectionTitle from '../../../components/SectionTitle';
import useFormatters from '../../../hooks/useFormatters';
import { SIZES } from '../../../theme';

const PAGE_SIZE = 15;

/** A horizontal bar per row of waste totals. The bars show costs or, when no row has one, numbers of discards. */
export default function WasteChart({ title, rows }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const valueName = rows.some((row) => row.costCents > 0) ? 'costCents' : 'discardCount';
  const maxValue = Math.max(...rows.map((row) => row[valueName]));

  function renderRow(row, index) {
    const uncostedCount = row.unpricedCount + row.unmeasuredCount;
    const details = [
      t('waste.report.discardCount', { count: row.discardCount }),
      row.quantityText,
      uncostedCount > 0 && t('waste.report.uncostedCount', { total: uncostedCount }),
    ];
    return (
      <View key={index} style={styles.row}>
        <Row>
          <Fill>
            <AppText numberOfLines={2}>{row.name}</AppText>
          </Fill>
          <AppText variant="label">{uncostedCount < row.discardCount ? formatMoney(row.costCents) : '—'}</AppText>
        </Row>
        <ProgressBar
          label={row.name}
          segments={[{ value: Math.ceil((100 * row[valueName]) / maxValue), color: 'late' }]}
          total={100}
        />
        <AppText variant="caption">{details.filter(Boolean).join(' · ')}</AppText>
      </View>
    );
  }

  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card style={styles.card}>
        {rows.slice(0, visibleCount).map(renderRow)}
        {rows.length > visibleCount && (
          <Button
            variant="text"
            isCompact
            label={t('common.loadMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SIZES.gutter },
  row: { gap: 4 },
});
