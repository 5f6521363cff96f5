import type { Day, Period } from './fields';

/** Rows that two phones could both make get the same id on both, so that they meet as one row. */
export const derivedIds = {
  templateRow: (templateId: string, period: Period) => `template:${templateId}:${period}`,
  reminderRow: (reminderId: string, dueDate: Day) => `reminder:${reminderId}:${dueDate}`,
  skip: (billId: string, period: Period, through = period) => `${billId}:${period}:${through}`,
  budget: (categoryId: string, period: Period) => `${period}:${categoryId}`,
};
