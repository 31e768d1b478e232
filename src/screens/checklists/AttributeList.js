import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/Row';

const ICONS_BY_KIND = {
  store: 'storefront-outline',
  checklist: 'clipboard-text-outline',
  person: 'account-outline',
  date: 'calendar-outline',
  time: 'clock-outline',
  location: 'map-marker-outline',
  finish: 'check-all',
  finishTime: 'clock-check-outline',
  receipt: 'cloud-check-outline',
};

/**
 * Captions with an icon each. `attributes` maps keys of ICONS_BY_KIND to texts, and empty ones are left out.
 * Short texts share a line. A long one is truncated to one line, unless `isMultiline`.
 */
export default function AttributeList({ attributes, isMultiline = false }) {
  const entries = Object.entries(attributes).filter(([, text]) => text);
  return (
    <View style={styles.list}>
      {entries.map(([kind, text]) => (
        <Row key={kind} gap={4} style={styles.attribute}>
          <Icon name={ICONS_BY_KIND[kind]} color="secondaryText" size={16} />
          <AppText variant="caption" numberOfLines={isMultiline ? 0 : 1} ellipsizeMode="middle" style={styles.text}>
            {text}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 4 },
  attribute: { maxWidth: '100%', alignItems: 'flex-start' },
  text: { flexShrink: 1, lineHeight: 17 },
});
