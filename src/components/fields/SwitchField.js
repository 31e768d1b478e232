import { StyleSheet, Switch } from 'react-native';
import { SIZES, useTheme } from '../../theme';
import AppText from '../AppText';
import Fill from '../Fill';
import Row from '../Row';

export default function SwitchField({ label, hint, value, onChange, disabled }) {
  const { colors } = useTheme();
  return (
    <Row gap={SIZES.gap} style={styles.row}>
      <Fill>
        <AppText>{label}</AppText>
        {hint ? <AppText variant="caption">{hint}</AppText> : null}
      </Fill>
      <Switch
        aria-label={label}
        value={Boolean(value)}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={SIZES.gap}
        trackColor={{ true: colors.primary, false: colors.secondaryText }}
        thumbColor={colors.paper}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget },
});
