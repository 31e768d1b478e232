import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Fill from '../../../components/Fill';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';

/** Moves a task without dragging. `value` is its index. */
export default function TaskPositionField({ value: index, taskCount, onChange }) {
  const { t } = useTranslation();
  return (
    <Row gap={0}>
      <Fill>
        <AppText aria-live="polite">{t('templates.position', { position: index + 1, taskCount })}</AppText>
      </Fill>
      <IconButton
        icon="arrow-up"
        label={t('templates.moveUp')}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('templates.moveDown')}
        disabled={index === taskCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </Row>
  );
}
