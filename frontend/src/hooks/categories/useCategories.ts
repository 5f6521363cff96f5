import type { Flow } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { type CategoryIcon, knownIcon } from '../../constants/categoryIcons';
import type { NamedCategory } from '../../services/categories/categoryService';
import { useLive } from '../useLive';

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
    live.data?.find(category => category.ids.includes(id)) ?? {
      name: live.data ? t('categories.unknown') : '',
      icon: 'pricetag',
    };
  return { ...live, categoryOf };
}

/** What a form offers: the usual ones in their places, and always the one that is chosen. */
export function useCategoryChoices(type: Flow, chosenId: string | null) {
  const categories = useCategories().data ?? [];
  const grid = useLive(['categoryGrid'], [], services => services.categories.grid()).data;

  const ofType = categories.filter(category => category.type === type);
  const chosen = ofType.find(({ ids }) => chosenId !== null && ids.includes(chosenId));
  const all = ofType.filter(category => !category.archived || category === chosen);
  const favourites = grid?.[type].flatMap(id => all.filter(one => one.id === id)) ?? [];
  if (chosen && !favourites.includes(chosen)) favourites.splice(-1, 1, chosen);
  return { all, favourites, chosen };
}
