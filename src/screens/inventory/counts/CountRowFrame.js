import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import FieldFrame from '../../../components/fields/FieldFrame';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import useFormatters from '../../../hooks/useFormatters';
import { SIZES } from '../../../theme';
import LineNotes from './LineNotes';

/** A product's card in a count. `children` show or edit `qty`, which is null while it is not counted. */
export default function CountRowFrame({ product, qty, isLow, hint, line, otherLines, error, footer, children }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const progressColor = qty === null ? 'missed' : 'done';

  return (
    <Card stripe={isLow || error ? 'late' : progressColor} style={styles.card}>
      <FieldFrame hint={hint} error={error}>
        <Row gap={SIZES.gap}>
          <Fill>
            <AppText variant="heading">{product.name}</AppText>
          </Fill>
          {children}
        </Row>
        <LineNotes line={line} otherLines={otherLines} />
        {isLow && (
          <Badge
            color="late"
            icon="alert"
            label={t('count.belowMin', { min: formatNumber(product.minStock), unit: product.unit })}
          />
        )}
      </FieldFrame>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SIZES.gap },
});
