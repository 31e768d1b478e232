import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useSystemSettings from '../../../hooks/useSystemSettings';
import { locationRetryRequested } from '../../../state/checklists/locationSaga';
import { selectLocation } from '../../../state/checklists/locationSlice';

export default function LocationStatus() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { status, fix } = useSelector(selectLocation);
  const retryLocation = () => dispatch(locationRetryRequested());
  const [openSettings] = useAsyncAction(useSystemSettings(retryLocation));
  const message = t(`run.location.${status}`);

  if (status === 'denied')
    return <Banner icon="map-marker-off-outline" message={message} onPress={() => openSettings()} />;
  if (status === 'unavailable')
    return <Banner icon="map-marker-off-outline" message={message} onPress={retryLocation} />;
  return (
    <Row gap={6}>
      <Icon name={fix ? 'crosshairs-gps' : 'crosshairs'} color="secondaryText" size={18} />
      <Fill>
        <AppText variant="caption">{fix?.accuracyM ? `${message} (±${Math.ceil(fix.accuracyM)} m)` : message}</AppText>
      </Fill>
    </Row>
  );
}
