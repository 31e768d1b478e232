import { isManagerRole } from '@prumo/domain/access';
import { getMembersSource } from '../members/sources';
import runLocationCapture from './locationSaga';
import locationReducer from './locationSlice';
import runPhotoCleanup from './photoCleanupSaga';
import { getAssignmentsSource, getMyRunsSource, getSchedulesSource, getTemplatesSource } from './sources';
import { uploadPhoto, uploadRunProgress } from './uploaders';

function listOfflineSources({ id, companyId, role }) {
  const managerSources = [getTemplatesSource(companyId), getSchedulesSource(id), getMembersSource(companyId)];
  return [getAssignmentsSource(id), getMyRunsSource(id), ...(isManagerRole(role) ? managerSources : [])];
}

export default {
  reducers: { location: locationReducer },
  sagas: [runLocationCapture, runPhotoCleanup],
  uploaders: { photo: uploadPhoto, runProgress: uploadRunProgress },
  listOfflineSources,
};
