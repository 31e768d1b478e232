import { StyleSheet, View } from 'react-native';
import { SIZES, useTheme } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  info: { background: 'surface', border: 'border', defaultIcon: 'information-outline' },
  warning: { background: 'warningSurface', border: 'pending', defaultIcon: 'alert-outline' },
  error: { background: 'dangerSurface', border: 'late', defaultIcon: 'alert-circle-outline' },
};

export default function Banner({ message, variant = 'warning', icon, onPress }) {
  const { colors } = useTheme();
  const { background, border, defaultIcon } = VARIANTS[variant];
  const style = [styles.banner, { backgroundColor: colors[background], borderColor: colors[border] }];
  const content = (
    <>
      <Icon name={icon ?? defaultIcon} size={20} />
      <AppText style={styles.message}>{message}</AppText>
    </>
  );

  return onPress ? (
    <Touchable aria-label={message} onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-right" size={20} />
    </Touchable>
  ) : (
    <View role="alert" aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SIZES.gap,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: SIZES.controlRadius,
  },
  message: { flex: 1, minWidth: 0, fontSize: 15, fontWeight: '500' },
});
