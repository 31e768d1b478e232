import { StyleSheet, View } from 'react-native';
import useIsCompactHeight from '../hooks/useIsCompactHeight';
import { SIZES, useTheme } from '../theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

export default function EmptyState({ icon, title, message, actionLabel, onAction }) {
  const { colors } = useTheme();
  const isCompact = useIsCompactHeight();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View style={[styles.iconCircle, isCompact && styles.compactIconCircle, { backgroundColor: colors.surface }]}>
        <Icon name={icon} color="primary" size={isCompact ? 26 : 36} />
      </View>
      <AppText variant="heading" isCentered style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="secondaryText" isCentered style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {onAction && <Button variant="secondary" isCompact label={actionLabel} onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    gap: SIZES.gap,
    paddingHorizontal: 8,
    paddingVertical: 28,
  },
  compactContainer: { gap: 8, paddingVertical: 8 },
  iconCircle: { width: 72, height: 72, borderRadius: 36, alignItems: 'center', justifyContent: 'center' },
  compactIconCircle: { width: 48, height: 48 },
  text: { alignSelf: 'stretch' },
});
