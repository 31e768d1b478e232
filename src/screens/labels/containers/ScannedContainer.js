import { isKitchenRole } from '@prumo/domain/access';
import { chooseOpenCopies, getLabelStatus } from '@prumo/domain/labels';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import useActiveStore from '../../../hooks/useActiveStore';
import useFormatters from '../../../hooks/useFormatters';
import useNow from '../../../hooks/useNow';
import { SIZES } from '../../../theme';
import formatContainerName from '../formatContainerName';
import { STATUS_STYLES } from '../LabelBadges';
import DiscardSheet from './DiscardSheet';
import OutcomeRow from './OutcomeRow';
import RelabelChips from './RelabelChips';

/** The scanner's card for `container`, which `outcome` has closed or is null. `onMark` is like `markContainers`. */
export default function ScannedContainer({ container, store, outcome, onMark, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const activeStore = useActiveStore();
  const now = useNow();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { label, copyNumber } = container;
  const status = outcome?.outcome ?? getLabelStatus(label, now);
  const isExpired = status === 'expired';

  function openDetail() {
    navigation.navigate('LabelDetail', {
      labelId: label.id,
      copyNumber: copyNumber ?? chooseOpenCopies(label, container)[0],
    });
  }

  return (
    <Card stripe={STATUS_STYLES[status].color} style={styles.card}>
      <Row gap={0}>
        <Touchable aria-label={t('labels.scanner.openLabel')} onPress={openDetail} style={styles.summary}>
          <AppText variant="heading" numberOfLines={2}>
            {formatContainerName(label, copyNumber)}
          </AppText>
          <AppText variant="caption">
            {t('labels.expiry', { time: formatDateTime(label.expiresAt, store.timezone) })}
          </AppText>
          {store.id !== activeStore.id && (
            <AppText variant="caption" numberOfLines={1}>
              {store.name}
            </AppText>
          )}
        </Touchable>
        <IconButton icon="close" color="secondaryText" label={t('labels.scanner.next')} onPress={onClose} />
      </Row>
      {isExpired && (
        <AppText variant="label" color="danger">
          {t('labels.detail.expired')}
        </AppText>
      )}
      {outcome && <OutcomeRow label={label} outcome={outcome} store={store} />}
      {!outcome && isKitchenRole(store.role) && (
        <>
          <RelabelChips container={container} now={now} />
          <Row>
            <Fill>
              <Button
                variant={isExpired ? 'primary' : 'secondary'}
                isCompact
                label={t('labels.detail.mark.discarded')}
                onPress={() => setIsDiscarding(true)}
              />
            </Fill>
            <Fill>
              <Button
                variant={isExpired ? 'secondary' : 'primary'}
                isCompact
                label={t('labels.detail.mark.used')}
                onPress={() => onMark([container], 'used')}
              />
            </Fill>
          </Row>
        </>
      )}
      {isDiscarding && (
        <DiscardSheet
          containers={[container]}
          isExpired={isExpired}
          onMark={onMark}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', width: '100%', maxWidth: SIZES.maxFormWidth, gap: 4, padding: 10 },
  summary: { flex: 1, justifyContent: 'center', minHeight: SIZES.touchTarget },
});
