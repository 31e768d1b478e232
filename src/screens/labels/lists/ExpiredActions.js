import { listOpenCopyNumbers } from '@prumo/domain/labels';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import useFeedback from '../../../hooks/useFeedback';
import { SIZES } from '../../../theme';
import DiscardSheet from '../containers/DiscardSheet';
import useMarking from '../containers/useMarking';

/** Marks the open containers of the expired `labels` together. */
export default function ExpiredActions({ labels }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const markAndReport = useMarking();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const containers = labels.flatMap((label) => listOpenCopyNumbers(label).map((copyNumber) => ({ label, copyNumber })));

  async function markUsed() {
    const title = t('labels.markUsedTitle', { count: containers.length });
    if (await requestConfirmation({ title, confirmLabel: t('common.confirm') }))
      await markAndReport(containers, 'used');
  }

  return (
    <Row gap={SIZES.gap}>
      <Fill>
        <Button variant="secondary" label={t('labels.detail.mark.used')} onPress={markUsed} />
      </Fill>
      <Fill>
        <Button label={t('labels.detail.mark.discarded')} onPress={() => setIsDiscarding(true)} />
      </Fill>
      {isDiscarding && (
        <DiscardSheet containers={containers} isExpired onMark={markAndReport} onClose={() => setIsDiscarding(false)} />
      )}
    </Row>
  );
}
