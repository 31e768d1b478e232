import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Banner from '../../../../components/Banner';
import Fill from '../../../../components/Fill';
import Screen from '../../../../components/Screen';
import ScrollContent from '../../../../components/ScrollContent';
import useAdapters from '../../../../hooks/useAdapters';
import useEvidenceFormatters from '../../../../hooks/useEvidenceFormatters';
import RunMap from './RunMap';

/** Shows the route parameters of `buildMapParameters` on a map, if the build has one, and as coordinates. */
export default function AnswerMapScreen({ route }) {
  const { pins, runName, storePosition } = route.params;
  const { t } = useTranslation();
  const { map } = useAdapters();
  const { formatCoordinates } = useEvidenceFormatters();

  return (
    <Screen title={t('evidence.locations')} subtitle={runName} headerLineCount={1}>
      {map.PinMap && <RunMap isInteractive pins={pins} storePosition={storePosition} style={styles.map} />}
      <Fill>
        <ScrollContent>
          {!storePosition && <Banner variant="info" message={t('evidence.noStorePosition')} />}
          {pins.map((pin) => (
            <View key={pin.id}>
              <AppText>{pin.title}</AppText>
              <AppText variant="caption" selectable>
                {formatCoordinates(pin)}
              </AppText>
            </View>
          ))}
        </ScrollContent>
      </Fill>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 3 },
});
