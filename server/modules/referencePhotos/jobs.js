import { removeUnusedReferencePhotos } from './service.js';

export const referencePhotoJobs = [
  { name: 'remove_unused_reference_photos', cron: '40 6 * * *', run: removeUnusedReferencePhotos },
];
