import { isKitchenRole } from '@prumo/domain/access';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import useFormatters from '../../../hooks/useFormatters';
import { undoLabelOutcome } from '../../../state/labels/labelThunks';

/** Says how containers of `label` were closed, with Undo or, after a relabelling, a link to the new label. */
export default function OutcomeRow({ label, outcome, store }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { formatDateTime, formatPersonName } = useFormatters();
  const { id, copyNumbers, reason, recordedAt, byUserName } = outcome;
  const titleParts = [
    label.copyCount > 1 && copyNumbers.map((copyNumber) => `#${copyNumber}`).join(', '),
    t(`labels.status.${outcome.outcome}`),
    reason && t(`waste.reasons.${reason}`),
  ];
  const action =
    outcome.outcome === 'relabelled'
      ? { label: t('labels.detail.newLabel'), onPress: () => navigation.push('LabelDetail', { labelId: id }) }
      : isKitchenRole(store.role) && { label: t('labels.undo'), onPress: () => dispatch(undoLabelOutcome(label, id)) };

  return (
    <Row>
      <Fill>
        <AppText variant="label">{titleParts.filter(Boolean).join(' · ')}</AppText>
        {recordedAt && (
          <AppText
            variant="caption"
            numberOfLines={2}
          >{`${formatDateTime(recordedAt, store.timezone)} · ${formatPersonName(byUserName)}`}</AppText>
        )}
      </Fill>
      {recordedAt && action && !store.deletedAt && <Button variant="secondary" isCompact {...action} />}
    </Row>
  );
}
