import { createAssistantService } from './assistant/assistantService';
import type { BackgroundJob, ServiceContext } from './context';
import { createExportServices } from './export';
import { createLedgerServices } from './ledger';
import { createPlanningServices } from './planning';
import { createPortfolioServices } from './portfolio';
import { createPremiumService } from './premium/premiumService';
import { createNoticeService } from './reminders/noticeService';
import { createReminderService } from './reminders/reminderService';
import { createProfileService } from './session/profileService';
import { createSyncServices } from './sync';

/** Builds everything that one signed-in account can do. */
export function createServices(context: ServiceContext) {
  const books = createLedgerServices(context);
  const wealth = createPortfolioServices(context);
  const planning = createPlanningServices(context, books);
  const services = {
    ...books,
    ...wealth,
    ...planning,
    ...createSyncServices(context),
    ...createExportServices(context, books),
    assistant: createAssistantService(context, { ...books, ...wealth, ...planning }),
    reminders: createReminderService(context),
    notices: createNoticeService(context),
    premium: createPremiumService(context),
    profile: createProfileService(context),
  };
  const jobs: BackgroundJob[] = [
    services.sync,
    services.portfolio,
    services.notices,
    services.premium,
    services.fileSweeper,
  ];

  return {
    ...services,
    user: context.user,
    newId: context.newId,
    onChange: context.database.subscribe,

    /** Starts the background work, and returns the way to stop it. */
    start() {
      const stops = jobs.map(job => job.start());
      return () => stops.forEach(stop => stop());
    },
  };
}

export type Services = ReturnType<typeof createServices>;
