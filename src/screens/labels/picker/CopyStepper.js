import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { useTheme } from '../../../theme';

/** Changes a number of copies by one. `name` tells screen readers what is counted. At 0 only the plus shows. */
export default function CopyStepper({ name, value, max, onChange }) {
  const { t } = useTranslation();
  const buttonStyle = { backgroundColor: useTheme().colors.surface };

  return (
    <Row gap={0}>
      {value > 0 && (
        <>
          <IconButton
            icon="minus"
            label={t('labels.oneFewer', { name })}
            onPress={() => onChange(value - 1)}
            style={buttonStyle}
          />
          <AppText variant="heading" aria-live="polite" isCentered style={styles.value}>
            {value}
          </AppText>
        </>
      )}
      <IconButton
        icon="plus"
        label={t('labels.oneMore', { name })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
        style={buttonStyle}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 34 },
});
