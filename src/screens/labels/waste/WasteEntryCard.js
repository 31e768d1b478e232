import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import UnsentBadge from '../../../components/UnsentBadge';
import useFeedback from '../../../hooks/useFeedback';
import useFormatters from '../../../hooks/useFormatters';
import { deleteWasteEntry } from '../../../state/waste/thunks';

export default function WasteEntryCard({ entry, timezone }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { requestConfirmation } = useFeedback();
  const { formatDateTime, formatNumber, formatPersonName } = useFormatters();
  const { productName: name, quantity } = entry;
  const details = [t(`waste.reasons.${entry.reason}`), quantity && `${formatNumber(quantity)} ${entry.unit}`];

  async function undoEntry() {
    const confirmation = {
      title: t('waste.unlabelled.undoTitle', { name }),
      confirmLabel: t('labels.undo'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) await dispatch(deleteWasteEntry(entry));
  }

  return (
    <Card>
      <Row>
        <Fill>
          <AppText variant="heading">{name}</AppText>
          <AppText>{details.filter(Boolean).join(' · ')}</AppText>
          <AppText variant="caption">{`${formatDateTime(entry.recordedAt, timezone)} · ${formatPersonName(entry.byUserName)}`}</AppText>
        </Fill>
        <IconButton icon="undo" label={`${t('labels.undo')}: ${name}`} onPress={undoEntry} />
      </Row>
      <UnsentBadge groupId={entry.id} />
    </Card>
  );
}
