import { StyleSheet } from 'react-native';
import useAsyncAction from '../hooks/useAsyncAction';
import { SIZES } from '../theme';
import AppText from './AppText';
import Fill from './Fill';
import Icon from './Icon';
import Touchable from './Touchable';

/** A tappable row of a menu or an option list. */
export default function ListRow({
  title,
  subtitle,
  icon,
  trailingIcon = 'chevron-right',
  color,
  onPress,
  ...touchableProps
}) {
  const [handlePress] = useAsyncAction(onPress);
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={() => handlePress()}
      style={styles.row}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={color ?? 'primary'} />}
      <Fill>
        <AppText color={color}>{title}</AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </Fill>
      {trailingIcon && <Icon name={trailingIcon} color="secondaryText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SIZES.gap, minHeight: SIZES.touchTarget, paddingVertical: 8 },
});
