import { DEFAULT_STORE_RADIUS_M } from '@prumo/domain/checklists';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import Fill from '../../../../components/Fill';
import Row from '../../../../components/Row';
import useAdapters from '../../../../hooks/useAdapters';
import useEvidenceFormatters from '../../../../hooks/useEvidenceFormatters';
import { SIZES, useTheme } from '../../../../theme';

/** Shows where `answers` were given: on a map with the store's area, or as coordinates in a build without a map. */
export default function RunMap({ answers, storePosition }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { map } = useAdapters();
  const { formatCoordinates } = useEvidenceFormatters();
  const pins = answers
    .filter((answer) => answer.lat !== null)
    .map(({ id, lat, lng, task }) => ({ id, lat, lng, title: task.title }));

  if (pins.length === 0) return null;
  if (!map.PinMap) {
    return (
      <Card>
        <AppText variant="label">{t('evidence.locations')}</AppText>
        {pins.map((pin) => (
          <Row key={pin.id}>
            <Fill>
              <AppText variant="caption" numberOfLines={1}>
                {pin.title}
              </AppText>
            </Fill>
            <AppText variant="caption" color="text" selectable>
              {formatCoordinates(pin)}
            </AppText>
          </Row>
        ))}
      </Card>
    );
  }

  const circle = storePosition && {
    ...storePosition,
    radiusM: storePosition.radiusM ?? DEFAULT_STORE_RADIUS_M,
    color: colors.headerEnd,
  };
  return (
    <View aria-label={t('evidence.locations')} style={styles.frame}>
      <map.PinMap pins={pins} circle={circle} style={styles.map} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: SIZES.cardRadius, overflow: 'hidden' },
  map: { height: 160 },
});
