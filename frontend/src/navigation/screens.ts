import type { ComponentType } from 'react';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { BillScreen } from '../screens/bills/BillScreen';
import { DuePaymentsScreen } from '../screens/bills/DuePaymentsScreen';
import { EstimateScreen } from '../screens/bills/EstimateScreen';
import { ReminderFormScreen } from '../screens/bills/ReminderFormScreen';
import { ReminderPaymentScreen } from '../screens/bills/ReminderPaymentScreen';
import { RemindersScreen } from '../screens/bills/RemindersScreen';
import { TemplateFormScreen } from '../screens/bills/TemplateFormScreen';
import { TemplatesScreen } from '../screens/bills/TemplatesScreen';
import { BreakdownScreen } from '../screens/breakdown/BreakdownScreen';
import { BudgetFormScreen } from '../screens/budgets/BudgetFormScreen';
import { BudgetsScreen } from '../screens/budgets/BudgetsScreen';
import { CardFormScreen } from '../screens/cards/CardFormScreen';
import { CardScreen } from '../screens/cards/CardScreen';
import { CardsScreen } from '../screens/cards/CardsScreen';
import { StatementFormScreen } from '../screens/cards/StatementFormScreen';
import { StatementPaymentScreen } from '../screens/cards/StatementPaymentScreen';
import { StatementScreen } from '../screens/cards/StatementScreen';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { CategoryFormScreen } from '../screens/categories/CategoryFormScreen';
import { DataExportScreen } from '../screens/export/DataExportScreen';
import { ReportsScreen } from '../screens/export/ReportsScreen';
import { ContributionFormScreen } from '../screens/goals/ContributionFormScreen';
import { GoalFormScreen } from '../screens/goals/GoalFormScreen';
import { GoalScreen } from '../screens/goals/GoalScreen';
import { GoalsScreen } from '../screens/goals/GoalsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { HouseholdScreen } from '../screens/household/HouseholdScreen';
import { ShareBooksScreen } from '../screens/household/ShareBooksScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { InstalmentPlanFormScreen } from '../screens/instalments/InstalmentPlanFormScreen';
import { InstalmentPlanScreen } from '../screens/instalments/InstalmentPlanScreen';
import { InstalmentsScreen } from '../screens/instalments/InstalmentsScreen';
import { RowsScreen } from '../screens/ledger/RowsScreen';
import { SearchScreen } from '../screens/ledger/SearchScreen';
import { TransactionFormScreen } from '../screens/ledger/TransactionFormScreen';
import { TransactionsScreen } from '../screens/ledger/TransactionsScreen';
import { PrivacyScreen, TermsScreen } from '../screens/legal/LegalPage';
import { AtHandFormScreen } from '../screens/payday/AtHandFormScreen';
import { AtHandScreen } from '../screens/payday/AtHandScreen';
import { PaydayScreen } from '../screens/payday/PaydayScreen';
import { HoldingFormScreen } from '../screens/portfolio/HoldingFormScreen';
import { NetWorthScreen } from '../screens/portfolio/NetWorthScreen';
import { PortfolioScreen } from '../screens/portfolio/PortfolioScreen';
import { PropertyFormScreen } from '../screens/portfolio/PropertyFormScreen';
import { PropertyScreen } from '../screens/portfolio/PropertyScreen';
import { SaleFormScreen } from '../screens/portfolio/SaleFormScreen';
import { ValuationFormScreen } from '../screens/portfolio/ValuationFormScreen';
import { PaywallScreen } from '../screens/premium/PaywallScreen';
import { LeaseFormScreen } from '../screens/property/LeaseFormScreen';
import { LinkRowsScreen } from '../screens/property/LinkRowsScreen';
import { OverdueRentScreen } from '../screens/property/OverdueRentScreen';
import { RenewalFormScreen } from '../screens/property/RenewalFormScreen';
import { DisplayNameScreen } from '../screens/settings/DisplayNameScreen';
import { MoreScreen } from '../screens/settings/MoreScreen';
import { PinChangeScreen } from '../screens/settings/PinChangeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { UnsentScreen } from '../screens/sync/UnsentScreen';
import type { RouteProps, StackName, TabName } from './routes';

export const TAB_SCREENS: Record<TabName, ComponentType> = {
  Home: HomeScreen,
  Transactions: TransactionsScreen,
  Portfolio: PortfolioScreen,
  More: MoreScreen,
};

export const STACK_SCREENS: { [Name in StackName]: ComponentType<RouteProps<Name>> } = {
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
  NetWorth: NetWorthScreen,
  HoldingForm: HoldingFormScreen,
  Property: PropertyScreen,
  PropertyForm: PropertyFormScreen,
  ValuationForm: ValuationFormScreen,
  SaleForm: SaleFormScreen,
  Budgets: BudgetsScreen,
  BudgetForm: BudgetFormScreen,
  Goals: GoalsScreen,
  Goal: GoalScreen,
  GoalForm: GoalFormScreen,
  ContributionForm: ContributionFormScreen,
  Assistant: AssistantScreen,
  Reports: ReportsScreen,
  DataExport: DataExportScreen,
  Household: HouseholdScreen,
  ShareBooks: ShareBooksScreen,
  Unsent: UnsentScreen,
  Import: ImportScreen,
  Instalments: InstalmentsScreen,
  InstalmentPlan: InstalmentPlanScreen,
  InstalmentPlanForm: InstalmentPlanFormScreen,
  Privacy: PrivacyScreen,
  Terms: TermsScreen,
  Cards: CardsScreen,
  Card: CardScreen,
  CardForm: CardFormScreen,
  Statement: StatementScreen,
  StatementForm: StatementFormScreen,
  StatementPayment: StatementPaymentScreen,
  AtHand: AtHandScreen,
  AtHandForm: AtHandFormScreen,
  Payday: PaydayScreen,
  Bill: BillScreen,
  LeaseForm: LeaseFormScreen,
  RenewalForm: RenewalFormScreen,
  LinkRows: LinkRowsScreen,
  OverdueRent: OverdueRentScreen,
};
