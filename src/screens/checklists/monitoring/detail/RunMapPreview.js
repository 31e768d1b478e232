import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../../components/Icon';
import Touchable from '../../../../components/Touchable';
import useAdapters from '../../../../hooks/useAdapters';
import { SIZES, useTheme } from '../../../../theme';
import RunMap, { buildMapParameters } from './RunMap';

/** A small map of where `answers` were given, which opens the full one. */
export default function RunMapPreview({ run, answers }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { map } = useAdapters();
  const navigation = useNavigation();
  const parameters = buildMapParameters(run, answers);
  if (!map.PinMap || parameters.pins.length === 0) return null;

  return (
    <Touchable
      aria-label={t('evidence.locations')}
      onPress={() => navigation.navigate('AnswerMap', parameters)}
      style={styles.frame}
    >
      <View style={styles.touchBlocker}>
        <RunMap pins={parameters.pins} storePosition={run.storePosition} style={styles.map} />
      </View>
      <View style={[styles.expandIcon, { backgroundColor: colors.card }]}>
        <Icon name="arrow-expand" color="primary" size={20} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: SIZES.cardRadius, overflow: 'hidden' },
  // The native map would consume the tap.
  touchBlocker: { pointerEvents: 'none' },
  map: { height: 104 },
  expandIcon: { position: 'absolute', top: 8, right: 8, padding: 6, borderRadius: 16 },
});
