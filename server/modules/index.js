import { accountJobs } from './accounts/jobs.js';
import { addAccountRoutes } from './accounts/routes.js';
import { addAuditRoutes } from './audit/routes.js';
import { correctiveActionJobs } from './correctiveActions/jobs.js';
import { addCorrectiveActionRoutes } from './correctiveActions/routes.js';
import { addDeviceRoutes } from './devices/routes.js';
import { documentJobs } from './documents/jobs.js';
import { addDocumentRoutes } from './documents/routes.js';
import { addEquipmentRoutes } from './equipment/routes.js';
import { addFinanceRoutes } from './finance/routes.js';
import { healthJobs } from './health/jobs.js';
import { addHealthRoutes } from './health/routes.js';
import { addImportRoutes } from './imports/routes.js';
import { addInventoryRoutes } from './inventory/routes.js';
import { invoiceJobs } from './invoices/jobs.js';
import { addInvoiceRoutes } from './invoices/routes.js';
import { addLabelBatchRoutes } from './labelBatches/routes.js';
import { addLabelRoutes } from './labels/routes.js';
import { mailJobs } from './mail/jobs.js';
import { mediaJobs } from './media/jobs.js';
import { addMediaRoutes } from './media/routes.js';
import { addMemberRoutes } from './members/routes.js';
import { addMonitoringRoutes } from './monitoring/routes.js';
import { notificationJobs } from './notifications/jobs.js';
import { addNotificationRoutes } from './notifications/routes.js';
import { addPrinterRoutes } from './printers/routes.js';
import { addProductRoutes } from './products/routes.js';
import { referencePhotoJobs } from './referencePhotos/jobs.js';
import { addReferencePhotoRoutes } from './referencePhotos/routes.js';
import { addRoutineRoutes } from './routines/routes.js';
import { addRunRoutes } from './runs/routes.js';
import { scheduleJobs } from './schedules/jobs.js';
import { addScheduleRoutes } from './schedules/routes.js';
import { addScoreRoutes } from './scores/routes.js';
import { addStoreRoutes } from './stores/routes.js';
import { addSupplierRoutes } from './suppliers/routes.js';
import { syncJobs } from './sync/jobs.js';
import { addSyncRoutes } from './sync/routes.js';
import { addTemplateRoutes } from './templates/routes.js';
import { addWasteRoutes } from './waste/routes.js';

/** Each is called with `(router, dependencies)`. Express tries routes in order, so the busiest come first. */
export const routeRegistrars = [
  addSyncRoutes,
  addRunRoutes,
  addMediaRoutes,
  addHealthRoutes,
  addAccountRoutes,
  addStoreRoutes,
  addMemberRoutes,
  addDeviceRoutes,
  addAuditRoutes,
  addTemplateRoutes,
  addReferencePhotoRoutes,
  addEquipmentRoutes,
  addRoutineRoutes,
  addScheduleRoutes,
  addMonitoringRoutes,
  addCorrectiveActionRoutes,
  addDocumentRoutes,
  addScoreRoutes,
  addProductRoutes,
  addLabelRoutes,
  addLabelBatchRoutes,
  addWasteRoutes,
  addPrinterRoutes,
  addInventoryRoutes,
  addSupplierRoutes,
  addFinanceRoutes,
  addInvoiceRoutes,
  addNotificationRoutes,
  addImportRoutes,
];

export const jobDefinitions = [
  ...healthJobs,
  ...accountJobs,
  ...mailJobs,
  ...scheduleJobs,
  ...mediaJobs,
  ...referencePhotoJobs,
  ...invoiceJobs,
  ...notificationJobs,
  ...correctiveActionJobs,
  ...documentJobs,
  ...syncJobs,
];
