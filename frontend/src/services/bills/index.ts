import type { ServiceContext } from '../context';
import { createNoticeService } from './noticeService';
import { createOutlookService } from './outlookService';
import { createReminderService } from './reminderService';
import { createTemplateService } from './templateService';

export function createBillServices(context: ServiceContext) {
  return {
    templates: createTemplateService(context),
    reminders: createReminderService(context),
    outlook: createOutlookService(context),
    notices: createNoticeService(context),
  };
}

export type BillServices = ReturnType<typeof createBillServices>;
