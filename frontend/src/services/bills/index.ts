import type { ServiceContext } from '../context';
import type { SyncService } from '../sync/syncService';
import { createAutoPayService } from './autoPayService';
import { createBillService } from './billService';
import { createNoticeService } from './noticeService';
import { createOutlookService } from './outlookService';
import { createReminderService } from './reminderService';
import { createTemplateService } from './templateService';
import { cachedBills } from './watchBills';

export function createBillServices(context: ServiceContext, sync: SyncService) {
  const bills = cachedBills(context);
  return {
    bills: createBillService(context),
    templates: createTemplateService(context),
    reminders: createReminderService(context),
    outlook: createOutlookService(context, bills),
    autoPay: createAutoPayService(context, bills, sync),
    notices: createNoticeService(context, bills),
  };
}

export type BillServices = ReturnType<typeof createBillServices>;
