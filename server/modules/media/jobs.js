import { removeUnreferencedPhotos } from './service.js';

export const mediaJobs = [{ name: 'remove_unreferenced_photos', cron: '30 6 * * *', run: removeUnreferencedPhotos }];
