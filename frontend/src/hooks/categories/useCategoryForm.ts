import { categorySchema, type Flow } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { confirm } from '../../stores/question';
import { showToast } from '../../stores/toast';
import { useFormScreen } from '../form/useFormScreen';
import { useOpened } from '../form/useOpened';
import { useAction } from '../useAction';
import { useLive } from '../useLive';
import type { ShownCategory } from './useCategories';

const formSchema = categorySchema
  .omit({ mergedInto: true })
  .extend({ name: categorySchema.shape.name.unwrap() });

export function useCategoryForm(shown: ShownCategory | undefined, type: Flow) {
  const { t } = useTranslation();
  const { categories, newId } = useServices();
  const { run } = useAction();
  const category = useOpened(shown);
  const standing = useLive(['categoryStanding', category?.id], ['transaction'], async () =>
    category ? categories.standing(category.id) : null
  ).data;

  const form = useFormScreen({
    schema: formSchema,
    initial: category ?? { name: '', type, icon: 'pricetag' },
    save: values => categories.save({ ...values, id: category?.id ?? newId() }, category),
  });
  if (!category) return { form };
  const { id, name, archived } = category;

  return {
    form,
    stored: {
      category,
      remove: standing?.canDelete
        ? () => form.closeAfter(() => categories.remove(id), t('categories.deleted', { name }))
        : undefined,

      /** Saves what was typed too. */
      toggleArchived: () =>
        run(
          form.handleSubmit(async values => {
            await categories.save({ ...values, id, archived: !archived }, category);
            showToast({
              text: t(archived ? 'categories.restored' : 'categories.archived', values),
            });
            form.close();
          })
        ),

      mergeInto: (target: ShownCategory) =>
        run(async () => {
          const names = { name, target: target.name };
          const sure = await confirm({
            title: t('categories.mergeTitle'),
            text: t(
              standing?.shared ? 'categories.mergeSharedText' : 'categories.mergeText',
              names
            ),
            label: t('categories.merge'),
          });
          if (sure)
            form.closeAfter(
              () => categories.merge(category, target.id),
              t('categories.merged', names)
            );
        }),
    },
  };
}
