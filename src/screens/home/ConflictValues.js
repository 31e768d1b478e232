import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { SIZES, useTheme } from '../../theme';

/** The fields in which a rejected edit differs from what a colleague saved. */
export default function ConflictValues({ rows }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatValue = (text) => text || t('unsent.emptyValue');

  return rows.map(({ label, ownText, storedText }) => (
    <View key={label} style={[styles.field, { backgroundColor: colors.surface }]}>
      <AppText variant="label">{label}</AppText>
      <AppText>{t('unsent.storedValue', { value: formatValue(storedText) })}</AppText>
      <AppText>{t('unsent.ownValue', { value: formatValue(ownText) })}</AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  field: { gap: 2, padding: SIZES.gap, borderRadius: SIZES.controlRadius },
});
