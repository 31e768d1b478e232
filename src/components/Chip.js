import { StyleSheet, View } from 'react-native';
import { SIZES, useTheme } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * `opensSheet` marks a chip that opens a list of options instead of selecting itself.
 * `isFlexible` has less padding, and grows to fill its row.
 */
export default function Chip({
  label,
  icon,
  isSelected = false,
  opensSheet = false,
  isFlexible = false,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onPrimary' : 'primary';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.target, isFlexible && styles.flexibleTarget]}
      {...touchableProps}
    >
      <View
        style={[
          styles.chip,
          isFlexible && styles.flexibleChip,
          { borderColor: colors.primary },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        {icon && <Icon name={icon} color={contentColor} size={16} />}
        <AppText variant="label" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {opensSheet && <Icon name="chevron-down" color={contentColor} size={16} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, maxWidth: 280, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 40,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: 20,
  },
  flexibleTarget: { flexGrow: 1, maxWidth: '100%' },
  flexibleChip: { paddingHorizontal: 6 },
  label: { flexShrink: 1 },
});
