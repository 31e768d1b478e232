import { selectPeerOperations, selectUnsentOperations } from '../queue/selectors';
import { getPhotoPath } from './files';

/** Selects the path of `photoKey` on this device while it has not been uploaded, and otherwise null. */
export function selectUnsentPhotoPath(state, photoKey) {
  const hasPhoto = ({ photoKeys }) => photoKeys.includes(photoKey);
  const operation = selectUnsentOperations(state).find(hasPhoto) ?? selectPeerOperations(state).find(hasPhoto);
  return operation ? getPhotoPath(operation.userId, photoKey) : null;
}
