import { createAssistantService } from './assistant/assistantService';
import { createBillServices } from './bills';
import { createBudgetService } from './budgets/budgetService';
import { createCardServices } from './cards';
import type { BackgroundJob, ServiceContext } from './context';
import { createExportServices } from './export';
import { createGoalService } from './goals/goalService';
import { createHouseholdServices } from './household';
import { createImportServices } from './import';
import { createLedgerServices } from './ledger';
import { createPaydayServices } from './payday';
import { createPortfolioServices } from './portfolio';
import { createPremiumService } from './premium/premiumService';
import { createPropertyServices } from './property';
import { createSignedInServices } from './session';
import { createSyncServices } from './sync';

const isJob = (service: object): service is BackgroundJob => 'start' in service;

/** Builds everything that one signed-in account can do. */
export function createServices(context: ServiceContext) {
  const books = createLedgerServices(context);
  const syncing = createSyncServices(context);
  const figures = {
    ...books,
    ...createBillServices(context, syncing.sync),
    ...createPortfolioServices(context),
    budgets: createBudgetService(context),
    goals: createGoalService(context),
  };
  const services = {
    ...syncing,
    ...figures,
    ...createHouseholdServices(context, syncing.sync),
    ...createCardServices(context),
    ...createPaydayServices(context),
    ...createPropertyServices(context),
    ...createImportServices(context, books),
    ...createExportServices(context, books),
    assistant: createAssistantService(context, figures),
    premium: createPremiumService(context),
    ...createSignedInServices(context, syncing.sync),
  };

  return {
    ...services,
    user: context.user,
    newId: context.newId,
    onChange: context.database.subscribe,

    /** Starts the background work, and returns the way to stop it. */
    start() {
      const stops = Object.values<object>(services)
        .filter(isJob)
        .map(job => job.start());
      return () => stops.forEach(stop => stop());
    },
  };
}

export type Services = ReturnType<typeof createServices>;
