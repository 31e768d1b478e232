import { DEFAULT_STORE_RADIUS_M } from '@prumo/domain/checklists';
import { parseCoordinates } from '@prumo/domain/stores';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FormField from '../../components/fields/FormField';
import NumberField from '../../components/fields/NumberField';
import SectionTitle from '../../components/SectionTitle';
import useAdapters from '../../hooks/useAdapters';
import useFormatters from '../../hooks/useFormatters';
import useSystemSettings from '../../hooks/useSystemSettings';
import readStorePosition from '../../state/stores/readStorePosition';
import { SIZES, useTheme } from '../../theme';
import { reportUnexpectedError } from '../../utils/AppError';

const NO_POSITION = { lat: null, lng: null, radiusM: null };
const INVALID_POSITION = { lat: { invalidReason: 'invalid_coordinates' }, lng: null };

const formatCoordinates = ({ lat, lng }) => (lat === null ? '' : `${lat.toFixed(6)}, ${lng.toFixed(6)}`);

/** Edits `lat`, `lng` and `radiusM`, from the device's position or from coordinates pasted from a map app. */
export default function PositionFields({ form }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatError } = useFormatters();
  const adapters = useAdapters();
  const dispatch = useDispatch();
  const [coordinatesText, setCoordinatesText] = useState(() => formatCoordinates(form.getValues()));
  const [positionError, setPositionError] = useState(null);
  const openSettings = useSystemSettings(() => setPositionError(null));
  const [lat, lng, radiusM] = useWatch({ control: form.control, name: ['lat', 'lng', 'radiusM'] });
  const hasPosition = lng !== null;
  const { PinMap } = adapters.map;

  function parseFields(text) {
    if (text.trim() === '') return NO_POSITION;
    const coordinates = parseCoordinates(text);
    return coordinates
      ? { ...coordinates, radiusM: form.getValues('radiusM') ?? DEFAULT_STORE_RADIUS_M }
      : INVALID_POSITION;
  }

  function changeCoordinates(text) {
    setCoordinatesText(text);
    Object.entries(parseFields(text)).forEach(([name, value]) => form.setValue(name, value, { shouldDirty: true }));
    form.clearErrors('lat');
  }

  async function fillCurrentPosition() {
    setPositionError(null);
    try {
      changeCoordinates(formatCoordinates(await dispatch(readStorePosition())));
    } catch (error) {
      reportUnexpectedError(adapters, error);
      setPositionError(error);
    }
  }

  return (
    <>
      <SectionTitle>{t('stores.position.title')}</SectionTitle>
      <AppText variant="caption">{t('stores.position.hint')}</AppText>
      <Button
        variant="secondary"
        isCompact
        icon="crosshairs-gps"
        label={t('stores.position.useMine')}
        onPress={fillCurrentPosition}
      />
      {positionError && <Banner message={formatError(positionError)} />}
      {positionError?.code === 'position_denied' && (
        <Button variant="text" isCompact label={t('common.openSettings')} onPress={openSettings} />
      )}
      <FormField
        form={form}
        name="lat"
        label={t('stores.position.coordinates')}
        hint={t('stores.position.coordinatesHint')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        value={coordinatesText}
        onChange={changeCoordinates}
      />
      {coordinatesText.trim() !== '' && (
        <FormField form={form} name="radiusM" component={NumberField} label={t('stores.position.radius')} unit="m" />
      )}
      {hasPosition && PinMap && (
        <PinMap
          key={`${lat},${lng}`}
          style={styles.map}
          pins={[{ id: 'store', lat, lng, title: t('common.store') }]}
          circle={radiusM > 0 ? { lat, lng, radiusM, color: colors.headerEnd } : undefined}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 160, borderRadius: SIZES.cardRadius, overflow: 'hidden' },
});
