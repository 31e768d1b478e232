import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import SectionTitle from '../../../components/SectionTitle';
import useFormatters from '../../../hooks/useFormatters';
import { SIZES } from '../../../theme';
import AmountRow from '../AmountRow';

export default function InstallmentList({ title, installments }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card style={styles.card}>
        {installments.map(({ dueDate, amountCents }, index) => (
          <AmountRow
            key={index}
            label={dueDate ? t('invoices.dueOn', { date: formatDate(dueDate) }) : t('invoices.noDueDate')}
            amountCents={amountCents}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SIZES.gap },
});
