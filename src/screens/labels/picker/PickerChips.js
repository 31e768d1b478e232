import { sortByName } from '@prumo/domain/input';
import { countCopies, createBatchDrafts, MAX_BATCH_LABEL_COUNT, putDrafts } from '@prumo/domain/labels';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import FilterChip from '../../../components/FilterChip';
import useActiveStore from '../../../hooks/useActiveStore';
import useFeedback from '../../../hooks/useFeedback';
import { replaceDrafts } from '../../../state/labels/draftThunks';
import { selectDrafts, selectSavedBatches } from '../../../state/labels/selectors';

/** The group filter, and a chip per saved batch that adds its labels to the chosen ones or takes them out again. */
export default function PickerChips({ groupNames, groupName, onChangeGroup }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const storeId = useActiveStore().id;
  const drafts = useSelector((state) => selectDrafts(state, storeId));
  const batches = useSelector((state) => selectSavedBatches(state, storeId));
  if (groupNames.length === 0 && batches.length === 0) return null;

  const listOtherDrafts = (batch) => drafts.filter((draft) => draft.batchId !== batch.id);
  const isChosen = (batch) => listOtherDrafts(batch).length < drafts.length;

  function toggleBatch(batch) {
    const newDrafts = isChosen(batch) ? listOtherDrafts(batch) : putDrafts(drafts, createBatchDrafts(batch));
    if (countCopies(newDrafts) > MAX_BATCH_LABEL_COUNT) showToast(t('validation.print_job_full'), 'warning');
    else dispatch(replaceDrafts(storeId, newDrafts));
  }

  return (
    <ChipRow>
      {groupNames.length > 0 && (
        <FilterChip
          label={t('products.group')}
          anyLabel={t('labels.allGroups')}
          options={groupNames.map((name) => ({ value: name, label: name }))}
          value={groupName}
          onChange={onChangeGroup}
        />
      )}
      {sortByName(batches).map((batch) => (
        <Chip
          key={batch.id}
          icon={isChosen(batch) ? 'playlist-check' : 'playlist-plus'}
          label={batch.name}
          isSelected={isChosen(batch)}
          onPress={() => toggleBatch(batch)}
        />
      ))}
    </ChipRow>
  );
}
