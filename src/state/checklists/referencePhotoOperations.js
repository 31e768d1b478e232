import { listReferencePhotoKeys } from '@prumo/domain/checklists';
import { getPhotoPath } from '../photos/files';
import { selectUnsentPhotoPath } from '../photos/selectors';
import defineOperation from '../queue/defineOperation';

/** The payload is `{id, companyId, templateId, name}`, where `id` is the photo's key and `name` the template's. */
export const buildReferencePhotoOperation = defineOperation({
  type: 'referencePhoto/upload',
  describeOperation: ({ templateId, name }) => ({ labelKey: 'uploads.template', name, groupId: templateId }),
  listPhotoKeys: ({ id }) => [id],
  applyOperation() {},
  buildRequests: ({ payload: { id, companyId } }) => [
    { path: `/reference-photos?company=${companyId}&id=${id}`, photoKey: id },
  ],
});

/** Builds an upload for each reference photo of `template` that this device captured and has not queued. */
export function buildReferencePhotoOperations(state, { adapters, userId }, template) {
  const { id: templateId, companyId, name, tasks } = template;
  return listReferencePhotoKeys(tasks)
    .filter((id) => adapters.photoFiles.hasFile(getPhotoPath(userId, id)) && !selectUnsentPhotoPath(state, id))
    .map((id) => buildReferencePhotoOperation({ id, companyId, templateId, name }));
}
