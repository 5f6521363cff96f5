import { periodOf } from '@evcek/core';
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

/** Every route, each opened on the phone's newest record of its kind. */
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

  const params: Partial<Record<StackName, Stop['params']>> = {
    TransactionForm: await newest('transaction'),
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
  };
  return BARE_STOPS.map(stop => ({ ...stop, params: params[stop.route as StackName] }));
}
