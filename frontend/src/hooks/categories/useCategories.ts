import type { DefaultCategoryId, Flow } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { type CategoryIcon, knownIcon } from '../../constants/categoryIcons';
import type { NamedCategory } from '../../services/categories/categoryService';
import { useLive } from '../useLive';

const FAVOURITES = 7;
/** What leads until the user's own habits show. */
const STARTERS: DefaultCategoryId[] = [
  'salary',
  'groceries',
  'food',
  'transport',
  'bills',
  'health',
  'rent',
  'dues',
];

export interface ShownCategory extends NamedCategory {
  icon: CategoryIcon;
}

/** All categories in Turkish order, and a look-up that also answers for one not synced yet. */
export function useCategories() {
  const { t, i18n } = useTranslation();
  const live = useLive(['categories', i18n.language], ['category'], async ({ categories }) =>
    (await categories.list()).map((category): ShownCategory => ({
      ...category,
      icon: knownIcon(category.icon),
    }))
  );
  const categoryOf = (id: string): Pick<ShownCategory, 'name' | 'icon'> =>
    live.data?.find(category => category.id === id) ?? {
      name: live.data ? t('categories.unknown') : '',
      icon: 'pricetag',
    };
  return { ...live, categoryOf };
}

/** What a form offers: the most used first, and always the one that is chosen. */
export function useCategoryChoices(type: Flow, chosenId: string | null) {
  const categories = useCategories().data ?? [];
  const uses = useLive(['categoryUse'], [], services => services.categories.recentUse()).data;

  const all = categories.filter(
    ({ id, archived, type: own }) => own === type && (!archived || id === chosenId)
  );
  const weight = ({ id }: ShownCategory) => {
    const place = STARTERS.findIndex(starter => starter === id);
    return (uses?.get(id) ?? 0) + (place < 0 ? 0 : 1 / (place + 2));
  };
  const favourites = uses
    ? [...all].sort((a, b) => weight(b) - weight(a)).slice(0, FAVOURITES)
    : [];
  const chosen = all.find(({ id }) => id === chosenId);
  if (chosen && !favourites.includes(chosen)) favourites.splice(-1, 1, chosen);
  return { all, favourites };
}
