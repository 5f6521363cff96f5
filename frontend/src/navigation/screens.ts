import type { ComponentType } from 'react';
import { BreakdownScreen } from '../screens/breakdown/BreakdownScreen';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { CategoryFormScreen } from '../screens/categories/CategoryFormScreen';
import { exportScreens } from '../screens/export';
import { DuePaymentsScreen } from '../screens/home/DuePaymentsScreen';
import { EstimateScreen } from '../screens/home/EstimateScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { householdScreens } from '../screens/household';
import { planningScreens } from '../screens/planning';
import { portfolioScreens } from '../screens/portfolio';
import { PortfolioScreen } from '../screens/portfolio/PortfolioScreen';
import { PaywallScreen } from '../screens/premium/PaywallScreen';
import { ReminderFormScreen } from '../screens/reminders/ReminderFormScreen';
import { ReminderPaymentScreen } from '../screens/reminders/ReminderPaymentScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { DisplayNameScreen } from '../screens/settings/DisplayNameScreen';
import { MoreScreen } from '../screens/settings/MoreScreen';
import { PinChangeScreen } from '../screens/settings/PinChangeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TemplateFormScreen } from '../screens/templates/TemplateFormScreen';
import { TemplatesScreen } from '../screens/templates/TemplatesScreen';
import { RowsScreen } from '../screens/transactions/RowsScreen';
import { SearchScreen } from '../screens/transactions/SearchScreen';
import { TransactionFormScreen } from '../screens/transactions/TransactionFormScreen';
import { TransactionsScreen } from '../screens/transactions/TransactionsScreen';
import type { RouteProps, StackName, TabName } from './routes';

export const TAB_SCREENS: Record<TabName, ComponentType> = {
  Home: HomeScreen,
  Transactions: TransactionsScreen,
  Portfolio: PortfolioScreen,
  More: MoreScreen,
};

export const STACK_SCREENS: { [Name in StackName]?: ComponentType<RouteProps<Name>> } = {
  TransactionForm: TransactionFormScreen,
  Rows: RowsScreen,
  Search: SearchScreen,
  Estimate: EstimateScreen,
  DuePayments: DuePaymentsScreen,
  Breakdown: BreakdownScreen,
  Categories: CategoriesScreen,
  CategoryForm: CategoryFormScreen,
  Templates: TemplatesScreen,
  TemplateForm: TemplateFormScreen,
  Reminders: RemindersScreen,
  ReminderForm: ReminderFormScreen,
  ReminderPayment: ReminderPaymentScreen,
  Settings: SettingsScreen,
  DisplayName: DisplayNameScreen,
  PinChange: PinChangeScreen,
  Paywall: PaywallScreen,
  ...portfolioScreens,
  ...planningScreens,
  ...exportScreens,
  ...householdScreens,
};
