import { XLSX_MIME_TYPE } from '@prumo/domain/imports';
import uploadPickedFile from '../../api/uploadPickedFile';
import buildPath from '../../utils/buildPath';

/** Uploads `file` from the document picker and returns the server's report. `mode` is preview or apply. */
export function sendImport({ kind, companyId, mode }, file) {
  return (dispatch, getState, { api }) =>
    uploadPickedFile(api, buildPath(`/imports/${kind}`, { company: companyId, mode }), file);
}

export function shareExport({ kind, companyId }, title) {
  return async (dispatch, getState, { adapters, api }) => {
    const bytes = await api.downloadFile(buildPath(`/exports/${kind}`, { company: companyId }));
    await adapters.sharing.shareFile({ fileName: `${title}.xlsx`, mimeType: XLSX_MIME_TYPE, bytes });
  };
}
