import { z } from 'zod';
import { flowSchema, idSchema, MAX_NAME_LENGTH, requiredTextSchema } from './fields';

export const categorySchema = z.object({
  /** `null` on a default category that keeps its name, which then follows the language. */
  name: requiredTextSchema(MAX_NAME_LENGTH).nullable(),
  type: flowSchema,
  icon: z.string().regex(/^[a-z-]{1,40}$/),
  archived: z.boolean().default(false),
  /** The category that its rows count under since the user merged the two. */
  mergedInto: idSchema.optional(),
});
export type Category = z.infer<typeof categorySchema>;

/** Every account has these under fixed ids. One is stored only once the user changes it. */
export const DEFAULT_CATEGORIES = {
  salary: { type: 'income', icon: 'briefcase' },
  pension: { type: 'income', icon: 'wallet' },
  rentalIncome: { type: 'income', icon: 'key' },
  freelance: { type: 'income', icon: 'laptop' },
  bonus: { type: 'income', icon: 'ribbon' },
  investmentIncome: { type: 'income', icon: 'trending-up' },
  otherIncome: { type: 'income', icon: 'cash' },
  groceries: { type: 'expense', icon: 'cart' },
  food: { type: 'expense', icon: 'restaurant' },
  rent: { type: 'expense', icon: 'home' },
  dues: { type: 'expense', icon: 'business' },
  bills: { type: 'expense', icon: 'receipt' },
  transport: { type: 'expense', icon: 'bus' },
  car: { type: 'expense', icon: 'car' },
  health: { type: 'expense', icon: 'medkit' },
  education: { type: 'expense', icon: 'school' },
  children: { type: 'expense', icon: 'happy' },
  clothing: { type: 'expense', icon: 'shirt' },
  homeGoods: { type: 'expense', icon: 'bed' },
  repairs: { type: 'expense', icon: 'construct' },
  debt: { type: 'expense', icon: 'card' },
  tax: { type: 'expense', icon: 'document-text' },
  subscriptions: { type: 'expense', icon: 'repeat' },
  leisure: { type: 'expense', icon: 'sunny' },
  gifts: { type: 'expense', icon: 'gift' },
  otherExpense: { type: 'expense', icon: 'pricetag' },
} as const satisfies Record<string, Pick<Category, 'type' | 'icon'>>;
export type DefaultCategoryId = keyof typeof DEFAULT_CATEGORIES;

export const DEFAULT_CATEGORY_IDS = Object.keys(DEFAULT_CATEGORIES) as DefaultCategoryId[];

export const isDefaultCategoryId = (id: string): id is DefaultCategoryId =>
  Object.hasOwn(DEFAULT_CATEGORIES, id);
