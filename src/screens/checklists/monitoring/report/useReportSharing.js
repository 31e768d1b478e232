import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useEvidenceFormatters from '../../../../hooks/useEvidenceFormatters';

/**
 * Returns `[shareReport, progress]` for a thunk of reportThunks.js. `progress` is null while idle.
 * Leaving the screen cancels the report, so that the share sheet never opens over another screen or account.
 */
export default function useReportSharing(createThunk) {
  const { t } = useTranslation();
  const formatters = useEvidenceFormatters();
  const dispatch = useDispatch();
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function shareReport(subject) {
    controllerRef.current = new AbortController();
    const controls = { localization: { t, formatters }, onProgress: setProgress, signal: controllerRef.current.signal };
    try {
      await dispatch(createThunk(subject, controls));
    } finally {
      setProgress(null);
    }
  }

  return [shareReport, progress];
}
