import { dayIn } from '../../calendar';
import { derivedIds, type Period, type Template, type Transaction } from '../../model';

/** The planned row that a template makes. */
export const rowFromTemplate = (
  template: Template & { id: string },
  period: Period
): Transaction & { id: string } => ({
  id: derivedIds.templateRow(template.id, period),
  type: template.type,
  amountMinor: template.amountMinor,
  categoryId: template.categoryId,
  date: dayIn(period, template.dayOfMonth),
  status: 'planned',
  note: template.title,
  templateId: template.id,
  billPeriod: period,
  instalment: null,
});
