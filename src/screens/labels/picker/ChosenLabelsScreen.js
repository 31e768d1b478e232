import { sortByName } from '@prumo/domain/input';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import useActiveStore from '../../../hooks/useActiveStore';
import useFeedback from '../../../hooks/useFeedback';
import useNow from '../../../hooks/useNow';
import useSyncedList from '../../../hooks/useSyncedList';
import { replaceDrafts } from '../../../state/labels/draftThunks';
import DraftPreview from '../printing/DraftPreview';
import PrintJobSheet from '../printing/PrintJobSheet';
import usePrintJob from '../printing/usePrintJob';
import DraftCard from './DraftCard';
import PrintDraftsButton from './PrintDraftsButton';
import SaveBatchSheet from './SaveBatchSheet';
import useDrafts from './useDrafts';

/** Lists what the next print job holds, under a preview of the draft that changed last. */
export default function ChosenLabelsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { requestConfirmation } = useFeedback();
  const store = useActiveStore();
  const now = useNow();
  const printJob = usePrintJob(store, { onEnd: navigation.goBack });
  const { drafts, getCurrentDraft, findProblem } = useDrafts();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const list = useSyncedList(sortByName(drafts.map((draft) => ({ id: draft.id, name: draft.productName, draft }))));
  const previewedDraft = drafts.filter((draft) => !findProblem(draft, now)).at(-1);

  async function clearDrafts() {
    const confirmation = { title: t('labels.clearTitle'), confirmLabel: t('common.selectNone'), isDestructive: true };
    if (!(await requestConfirmation(confirmation))) return;
    dispatch(replaceDrafts(store.id, []));
    navigation.goBack();
  }

  const header = (
    <>
      {previewedDraft && <DraftPreview draft={getCurrentDraft(previewedDraft)} now={now} />}
      <Button
        variant="secondary"
        isCompact
        icon="playlist-plus"
        label={t('labels.batches.save')}
        onPress={() => setIsSheetOpen(true)}
      />
    </>
  );

  return (
    <Screen
      title={t('labels.chosen.title')}
      subtitle={store.name}
      headerActions={[{ icon: 'trash-can-outline', label: t('common.selectNone'), onPress: clearDrafts }]}
      mainAction={<PrintDraftsButton printJob={printJob} />}
    >
      <CardList
        list={list}
        header={drafts.length > 0 && header}
        renderItem={({ draft }) => <DraftCard draft={draft} now={now} />}
        emptyState={<EmptyState icon="label-outline" title={t('labels.chosen.empty')} />}
      />
      {isSheetOpen && <SaveBatchSheet storeId={store.id} onClose={() => setIsSheetOpen(false)} />}
      <PrintJobSheet printJob={printJob} />
    </Screen>
  );
}
