import { listReferencePhotoKeys } from '@prumo/domain/checklists';
import { getPhotoPath } from '../photos/files';
import defineOperation from '../queue/defineOperation';
import { selectRecords } from '../records/selectors';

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

/** Builds an upload for each reference photo of `template` that this device captured and no saved template has. */
export function buildReferencePhotoOperations(state, { adapters, userId }, template) {
  const { id: templateId, companyId, name, tasks } = template;
  const savedKeys = listReferencePhotoKeys(selectRecords(state, 'template').flatMap((record) => record.tasks));
  return listReferencePhotoKeys(tasks)
    .filter((id) => !savedKeys.includes(id) && adapters.photoFiles.hasFile(getPhotoPath(userId, id)))
    .map((id) => buildReferencePhotoOperation({ id, companyId, templateId, name }));
}
