import { withoutQueryTimeouts } from '../../database/pool.js';
import { removeUnreferencedPhotos } from './service.js';
import { measureCompanyStorage } from './storageCap.js';
import { deleteUnstagedTemporaryFiles, prepareMediaStorage } from './volume.js';

export const mediaJobs = [
  { name: 'prepare_media_storage', cron: '* * * * *', run: prepareMediaStorage },
  { name: 'delete_abandoned_files', cron: '* * * * *', run: ({ mediaStorage }) => mediaStorage.deleteAbandonedFiles() },
  { name: 'delete_unstaged_temporary_files', runnerName: 'bulk', run: deleteUnstagedTemporaryFiles },
  {
    name: 'remove_unreferenced_photos',
    cron: '30 6 * * *',
    runnerName: 'bulk',
    run: withoutQueryTimeouts(removeUnreferencedPhotos),
  },
  { name: 'measure_company_storage', cron: '50 6 * * *', runnerName: 'bulk', run: measureCompanyStorage },
];
