import type { Day, Flow, Period, Scope, TransactionType } from '@evcek/core';
import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { LedgerFilter } from '../services/ledger/ledgerFilter';

export const TAB_PATHS = {
  Home: '',
  Transactions: 'transactions',
  Portfolio: 'portfolio',
  More: 'more',
};
export type TabName = keyof typeof TAB_PATHS;

interface StackParams {
  TransactionForm:
    | {
        id?: string;
        copyOf?: string;
        type?: TransactionType;
        date?: Day;
        categoryId?: string;
        propertyId?: string;
      }
    | undefined;
  Rows: LedgerFilter | undefined;
  Search: undefined;
  Estimate: undefined;
  DuePayments: { type?: Flow } | undefined;
  Breakdown: undefined;
  Categories: undefined;
  CategoryForm: { id?: string; type?: Flow } | undefined;
  Templates: undefined;
  TemplateForm: { id?: string; fromTransaction?: string } | undefined;
  Reminders: undefined;
  ReminderForm: { id?: string; templateId?: string } | undefined;
  ReminderPayment: { id: string; period?: Period } | undefined;
  Settings: undefined;
  DisplayName: undefined;
  PinChange: undefined;
  Paywall: { reason?: 'templateLimit' | 'questionLimit' | 'premiumRequired' } | undefined;
  NetWorth: undefined;
  HoldingForm: { id?: string } | undefined;
  Property: { id: string } | undefined;
  PropertyForm: { id?: string } | undefined;
  /** `date` names the valuation to correct. */
  ValuationForm: { id: string; date?: Day } | undefined;
  SaleForm: { id: string } | undefined;
  Budgets: undefined;
  BudgetForm: { id?: string; scope?: Scope } | undefined;
  Goals: undefined;
  Goal: { id: string } | undefined;
  GoalForm: { id?: string } | undefined;
  ContributionForm: { goalId: string; id?: string } | undefined;
  Assistant: undefined;
  Reports: undefined;
  DataExport: undefined;
  Household: undefined;
  ShareBooks: undefined;
  Unsent: undefined;
  Import: undefined;
  Instalments: undefined;
  InstalmentPlan: { id: string } | undefined;
  InstalmentPlanForm: { id: string } | undefined;
  Privacy: undefined;
  Terms: undefined;
  Cards: undefined;
  Card: { id: string } | undefined;
  CardForm: { id?: string; fromReminder?: string } | undefined;
  Statement: { cardId: string; period: Period } | undefined;
  StatementForm: { cardId: string; period: Period } | undefined;
  StatementPayment: { cardId: string; period: Period } | undefined;
  AtHand: undefined;
  AtHandForm: undefined;
  Payday: undefined;
  Bill: { id: string } | undefined;
  LeaseForm: { propertyId?: string; billId?: string } | undefined;
  RenewalForm: { billId: string } | undefined;
  LinkRows: { id: string } | undefined;
  OverdueRent: { id: string } | undefined;
}
export type StackName = keyof StackParams;

/** Each route's address in the web build. */
export const STACK_PATHS: Record<StackName, string> = {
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
  NetWorth: 'net-worth',
  HoldingForm: 'holding',
  Property: 'property',
  PropertyForm: 'property/edit',
  ValuationForm: 'property/valuation',
  SaleForm: 'property/sale',
  Budgets: 'budgets',
  BudgetForm: 'budget',
  Goals: 'goals',
  Goal: 'goal',
  GoalForm: 'goal/form',
  ContributionForm: 'goal/contribution',
  Assistant: 'assistant',
  Reports: 'reports',
  DataExport: 'export',
  Household: 'household',
  ShareBooks: 'household/share',
  Unsent: 'unsent',
  Import: 'import',
  Instalments: 'instalments',
  InstalmentPlan: 'instalments/plan',
  InstalmentPlanForm: 'instalments/plan/edit',
  Privacy: 'privacy',
  Terms: 'terms',
  Cards: 'cards',
  Card: 'card',
  CardForm: 'card/form',
  Statement: 'card/statement',
  StatementForm: 'card/statement/edit',
  StatementPayment: 'card/statement/payment',
  AtHand: 'at-hand',
  AtHandForm: 'at-hand/form',
  Payday: 'payday',
  Bill: 'bill',
  LeaseForm: 'lease',
  RenewalForm: 'lease/renewal',
  LinkRows: 'property/link',
  OverdueRent: 'property/overdue',
};

export type RouteParams = Pick<StackParams, StackName> & {
  Tabs: NavigatorScreenParams<Record<TabName, undefined>>;
};

/** A screen's props. Params may be missing, since an address can be typed into a browser. */
export interface RouteProps<Name extends StackName> {
  route: RouteProp<RouteParams, Name>;
}
