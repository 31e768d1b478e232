import { listCorrectiveNoteKeys } from '@prumo/domain/checklists';
import { useTranslation } from 'react-i18next';
import NoteChoices from './NoteChoices';

/** The common corrective actions for an out-of-range or non-conforming `value`. */
export default function CorrectiveChoices({ task, value, ...choicesProps }) {
  const { t } = useTranslation();
  const notes = listCorrectiveNoteKeys(task, value).map((key) => t(`run.correctiveAction.choices.${key}`));
  return <NoteChoices label={t('run.correctiveAction.choose')} notes={notes} {...choicesProps} />;
}
