import { Pressable, StyleSheet, Switch } from 'react-native';
import { SIZES, useTheme } from '../../theme';
import AppText from '../AppText';
import Row from '../Row';

export default function SwitchField({ label, hint, value, onChange, disabled }) {
  const { colors } = useTheme();
  return (
    <Row gap={SIZES.gap}>
      <Pressable accessible={false} disabled={disabled} onPress={() => onChange(!value)} style={styles.label}>
        <AppText>{label}</AppText>
        {hint ? <AppText variant="caption">{hint}</AppText> : null}
      </Pressable>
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
  label: { flex: 1, justifyContent: 'center', minHeight: SIZES.touchTarget },
});
