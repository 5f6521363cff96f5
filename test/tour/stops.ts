import { addMonths, periodOf } from '@evcek/core';
import type { Phone } from '@evcek/dev/phone/nodePhone';
import { STACK_PATHS, type StackName, TAB_PATHS } from '@evcek/frontend/src/navigation/routes';
import { selectLive } from '@evcek/frontend/src/services/database/records';

export interface Stop {
  route: string;
  path: string;
  params?: Record<string, string>;
}

/** Every route in the navigator's list, as it opens with no record. */
export const BARE_STOPS: Stop[] = Object.entries({ ...TAB_PATHS, ...STACK_PATHS }).map(
  ([route, path]) => ({ route, path })
);

/** Every route, each opened on the phone's newest record of its kind, and the forms that a row opens. */
export async function stopsFor(phone: Phone): Promise<Stop[]> {
  async function newest(kind: Parameters<typeof selectLive>[1], condition = 'TRUE') {
    const [{ id }] = await phone.database.read(sql =>
      selectLive(sql, kind, `${condition} ORDER BY seq DESC`)
    );
    return { id };
  }
  const period = periodOf(phone.hardware.clock.today());
  const property = await newest(
    'holding',
    "data ->> 'assetClass' = 'property' AND data ->> 'sale' IS NULL"
  );
  const goal = await newest('goal');
  const card = await newest('card');
  const statement = { cardId: card.id, period: addMonths(period, -1) };
  const [{ id: planId, current: part }] = await phone.instalments.list();
  const plan = { id: planId };
  const expense = await newest(
    'transaction',
    `data ->> 'type' = 'expense' AND data ->> 'status' = 'realised'
    AND coalesce(data ->> 'instalment', data ->> 'billPeriod', data ->> 'statementPeriod') IS NULL`
  );

  const params: Partial<Record<StackName, Stop['params']>> = {
    TransactionForm: expense,
    Rows: { from: period, to: period, type: 'expense' },
    CategoryForm: { id: 'rent' },
    TemplateForm: await newest('template'),
    ReminderForm: await newest('reminder'),
    ReminderPayment: await newest('reminder'),
    BudgetForm: await newest('budget'),
    Goal: goal,
    GoalForm: goal,
    ContributionForm: { goalId: goal.id },
    HoldingForm: await newest('holding', "data ->> 'assetClass' <> 'property'"),
    Property: property,
    PropertyForm: property,
    ValuationForm: property,
    SaleForm: property,
    LeaseForm: { propertyId: property.id },
    RenewalForm: { billId: (await newest('reminder', "data ->> 'leaseStart' IS NOT NULL")).id },
    LinkRows: property,
    OverdueRent: property,
    Bill: await newest('template'),
    InstalmentPlan: plan,
    InstalmentPlanForm: plan,
    Card: card,
    CardForm: card,
    Statement: statement,
    StatementForm: statement,
    StatementPayment: statement,
  };
  const form = STACK_PATHS.TransactionForm;
  return [
    ...BARE_STOPS.map(stop => ({ ...stop, params: params[stop.route as StackName] })),
    { route: 'Copy', path: form, params: { copyOf: expense.id } },
    { route: 'Refund', path: form, params: { copyOf: expense.id, type: 'refund' } },
    { route: 'Instalment', path: form, params: { id: part.id } },
    {
      route: 'TemplateFromRow',
      path: STACK_PATHS.TemplateForm,
      params: { fromTransaction: expense.id },
    },
  ];
}
