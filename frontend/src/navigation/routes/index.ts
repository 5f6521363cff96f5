import type { Day, Flow } from '@evcek/core';
import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { LedgerFilter } from '../../services/ledger/ledgerFilter';
import { type ExportParams, exportPaths } from './export';
import { type HouseholdParams, householdPaths } from './household';
import type { Paths } from './paths';
import { type PlanningParams, planningPaths } from './planning';
import { type PortfolioParams, portfolioPaths } from './portfolio';

export const TAB_PATHS = {
  Home: '',
  Transactions: 'transactions',
  Portfolio: 'portfolio',
  More: 'more',
};
export type TabName = keyof typeof TAB_PATHS;

interface StackParams extends PortfolioParams, PlanningParams, ExportParams, HouseholdParams {
  TransactionForm: { id?: string; copyOf?: string; type?: Flow; date?: Day } | undefined;
  Rows: LedgerFilter | undefined;
  Search: undefined;
  Estimate: undefined;
  DuePayments: undefined;
  Breakdown: undefined;
  Categories: undefined;
  CategoryForm: { id?: string; type?: Flow } | undefined;
  Templates: undefined;
  TemplateForm: { id?: string; fromTransaction?: string } | undefined;
  Reminders: undefined;
  ReminderForm: { id?: string; templateId?: string } | undefined;
  ReminderPayment: { id: string; paymentId?: string } | undefined;
  Settings: undefined;
  DisplayName: undefined;
  PinChange: undefined;
  Paywall: { reason?: 'templateLimit' | 'questionLimit' | 'premiumRequired' } | undefined;
}
export type StackName = keyof StackParams;

export const STACK_PATHS: Paths<StackParams> = {
  TransactionForm: 'transaction',
  Rows: 'rows',
  Search: 'search',
  Estimate: 'estimate',
  DuePayments: 'due',
  Breakdown: 'breakdown',
  Categories: 'categories',
  CategoryForm: 'category',
  Templates: 'templates',
  TemplateForm: 'template',
  Reminders: 'reminders',
  ReminderForm: 'reminder',
  ReminderPayment: 'reminder/payment',
  Settings: 'settings',
  DisplayName: 'settings/name',
  PinChange: 'settings/pin',
  Paywall: 'premium',
  ...portfolioPaths,
  ...planningPaths,
  ...exportPaths,
  ...householdPaths,
};

export type RouteParams = Pick<StackParams, StackName> & {
  Tabs: NavigatorScreenParams<Record<TabName, undefined>>;
};

/** A screen's props. Params may be missing, since an address can be typed into a browser. */
export interface RouteProps<Name extends StackName> {
  route: RouteProp<RouteParams, Name>;
}
