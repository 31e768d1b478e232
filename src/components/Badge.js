import { StyleSheet } from 'react-native';
import { useTheme } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

/** `color` is done, pending, late or missed. */
export default function Badge({ label, icon, color = 'missed' }) {
  const { colors } = useTheme();
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: colors[color] }]}>
      {icon && <Icon name={icon} color="onStatus" size={15} />}
      <AppText variant="label" color="onStatus" style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 4, borderRadius: 8 },
  label: { flexShrink: 1, fontSize: 13 },
});
