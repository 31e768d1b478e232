import { useState } from 'react';
import { useDispatch } from 'react-redux';
import useAdapters from '../../hooks/useAdapters';
import { sendImport } from '../../state/imports/thunks';
import { syncRecords } from '../../state/sync/thunks';
import { reportUnexpectedError } from '../../utils/AppError';

// Android reports a CSV file under many types, and a file that cannot be picked cannot be explained either.
const ANY_MIME_TYPES = ['*/*'];
const INITIAL_STATE = { step: 'start', file: null, report: null, error: null };

/** Runs one import. `step` is start, checking, preview, saving, syncing or done; `error` is the last step's failure. */
export default function useImport(target) {
  const dispatch = useDispatch();
  const adapters = useAdapters();
  const [state, setState] = useState(INITIAL_STATE);
  const updateState = (fields) => setState((currentState) => ({ ...currentState, error: null, ...fields }));

  /** Returns the report, or null after returning to `failureStep` with the error. */
  async function requestReport(mode, file, failureStep) {
    try {
      return await dispatch(sendImport({ ...target, mode }, file));
    } catch (error) {
      reportUnexpectedError(adapters, error);
      updateState({ step: failureStep, error });
      return null;
    }
  }

  async function pickFile() {
    const [file] = await adapters.documentPicker.pickFiles({ mimeTypes: ANY_MIME_TYPES, isMultiple: false });
    if (!file) return;
    updateState({ step: 'checking', file });
    const report = await requestReport('preview', file, 'start');
    if (report) updateState({ step: 'preview', report });
  }

  async function applyFile() {
    updateState({ step: 'saving' });
    const report = await requestReport('apply', state.file, 'preview');
    if (!report) return;
    // A colleague's change since the preview can give the file new errors.
    if (!report.isApplied) return updateState({ step: 'preview', report });
    updateState({ step: 'syncing', report });
    await dispatch(syncRecords());
    updateState({ step: 'done' });
  }

  return { ...state, pickFile, applyFile };
}
