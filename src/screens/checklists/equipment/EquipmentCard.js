import { EQUIPMENT_UNIT } from '@prumo/domain/checklists';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import UnsentBadge from '../../../components/UnsentBadge';
import useFormatters from '../../../hooks/useFormatters';
import { SIZES } from '../../../theme';

const KIND_ICONS = {
  fridge: 'fridge-outline',
  freezer: 'snowflake',
  hot_counter: 'pot-steam-outline',
  cold_counter: 'countertop-outline',
  fryer: 'french-fries',
};

export default function EquipmentCard({ equipment, store }) {
  const { t } = useTranslation();
  const { formatRange } = useFormatters();
  const navigation = useNavigation();
  const { id, name, kind, min, max, isInService } = equipment;
  const details = [t(`equipment.kinds.${kind}`), formatRange({ min, max, unit: EQUIPMENT_UNIT })];

  function openReadings() {
    const { id: storeId, name: storeName, timezone } = store;
    navigation.navigate('Readings', {
      storeId,
      storeName,
      timezone,
      equipmentId: id,
      title: name,
      unit: EQUIPMENT_UNIT,
    });
  }

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('EquipmentForm', { equipment })} style={styles.content}>
        <Icon name={KIND_ICONS[kind]} color={isInService ? 'primary' : 'secondaryText'} />
        <Fill style={styles.texts}>
          <AppText>{name}</AppText>
          <AppText variant="caption">{details.filter(Boolean).join(' · ')}</AppText>
          {!isInService && <Badge icon="power-plug-off-outline" label={t('equipment.outOfService')} />}
          <UnsentBadge groupId={id} />
        </Fill>
      </Touchable>
      <IconButton icon="chart-line" label={t('equipment.openReadings', { name })} onPress={openReadings} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: 4 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SIZES.gap,
    paddingLeft: SIZES.gutter,
    paddingVertical: SIZES.gap,
  },
  texts: { gap: 2 },
});
