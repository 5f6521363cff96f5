import { type Flow, flowOf, MAX_NAME_LENGTH, tidyText } from '../../../model';
import { foldText } from '../../../text';
import { commonCategory } from '../shops';
import { forEachInSteps } from '../steps';
import { hashOf } from './identity';
import { shopOf } from './names';
import type { Books, Choices, Entry } from './types';

export interface NewCategory {
  id: string;
  type: Flow;
  name: string;
}

const OTHER = { income: 'otherIncome', expense: 'otherExpense' };

/** Apps put an emoji before a category's name. */
const nameIn = (cell = '') =>
  tidyText(
    cell.replace(/^(?:[\s\u2000-\u2bff\ud800-\udfff]|\ufe0f)+/, '').slice(0, MAX_NAME_LENGTH)
  );

/**
 * Gives each entry a category: the one chosen in the preview, an app's own, the user's last for the
 * same shop, that of a common shop, or Diğer. Returns the app's categories that the user lacks.
 */
export function* chooseCategories(entries: readonly Entry[], books: Books, choices: Choices) {
  const habits = new Map<string, string>();
  yield* forEachInSteps(books.habits, ({ folded, flow, categoryId }) => {
    const shop = shopOf(folded);
    if (shop && categoryId !== OTHER[flow]) habits.set(`${flow} ${shop}`, categoryId);
  });
  const byName = new Map(
    books.categories.flatMap(({ id, type, names }) => names.map(name => [`${type} ${name}`, id]))
  );
  const added: NewCategory[] = [];

  function namesake(like: string, type: Flow, name: string) {
    const id = byName.get(like) ?? `category:${hashOf(like)}`;
    if (!byName.has(like)) added.push({ id, type, name });
    byName.set(like, id);
    return id;
  }

  const guess = ({ line }: Entry, flow: Flow) =>
    habits.get(`${flow} ${line.shop}`) ??
    habits.get(`${flow} ${line.shop.replace(/ .*/, '')}`) ??
    commonCategory(line.folded, flow) ??
    commonCategory(foldText(line.category ?? ''), flow) ??
    OTHER[flow];

  yield* forEachInSteps(entries, entry => {
    const { source, category, shop, folded } = entry.line;
    const flow = flowOf(entry.type);
    const name = source === 'app' ? nameIn(category) : '';
    entry.like = `${flow} ${name ? foldText(name) : shop || folded || entry.index}`;
    const own = name ? namesake(entry.like, flow, name) : guess(entry, flow);
    entry.categoryId = choices.categories[entry.like] ?? own;
  });
  return added;
}
