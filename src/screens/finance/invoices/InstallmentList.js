import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import SectionTitle from '../../../components/SectionTitle';
import useFormatters from '../../../hooks/useFormatters';
import { SIZES } from '../../../theme';

export default function InstallmentList({ title, installments }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card style={styles.card}>
        {installments.map(({ dueDate, amountCents }, index) => (
          <Row key={index}>
            <Fill>
              <AppText>
                {dueDate ? t('invoices.dueOn', { date: formatDate(dueDate) }) : t('invoices.noDueDate')}
              </AppText>
            </Fill>
            <AppText variant="heading">{formatMoney(amountCents)}</AppText>
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SIZES.gap },
});
