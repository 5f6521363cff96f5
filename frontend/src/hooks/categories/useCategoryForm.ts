import { categorySchema, type Flow } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { showToast } from '../../stores/toast';
import { useFormScreen } from '../form/useFormScreen';
import { useAction } from '../useAction';
import { useLive } from '../useLive';
import type { ShownCategory } from './useCategories';

const formSchema = categorySchema.extend({ name: categorySchema.shape.name.unwrap() });

export function useCategoryForm(category: ShownCategory | undefined, type: Flow) {
  const { t } = useTranslation();
  const { categories, newId } = useServices();
  const { run } = useAction();
  const canDelete = useLive(
    ['canDelete', category?.id],
    ['transaction'],
    async () => category !== undefined && categories.canDelete(category.id)
  ).data;

  const form = useFormScreen({
    schema: formSchema,
    initial: category ?? { name: '', type, icon: 'pricetag' },
    save: values => categories.save({ ...values, id: category?.id ?? newId() }),
  });

  const toggleArchived = (stored: ShownCategory) =>
    run(async () => {
      await categories.save({ ...stored, archived: !stored.archived });
      showToast({ text: t(stored.archived ? 'categories.restored' : 'categories.archived') });
      form.close();
    });

  const remove = ({ id }: ShownCategory) =>
    form.closeAfter(() => categories.remove(id), t('categories.deleted'));

  return {
    form,
    toggleArchived,
    remove: category && canDelete ? () => remove(category) : undefined,
  };
}
