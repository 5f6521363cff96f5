import { type Flow, MAX_NAME_LENGTH } from '@evcek/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SegmentField } from '../../components/Form/ChoiceFields';
import { FormScreen } from '../../components/Form/FormScreen';
import { TextField } from '../../components/Form/TextField';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { OptionSheet } from '../../components/Sheet/OptionSheet';
import { Card, RowsCard } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Tap } from '../../components/ui/Tap';
import { CATEGORY_ICONS } from '../../constants/categoryIcons';
import { type ShownCategory, useCategories } from '../../hooks/categories/useCategories';
import { useCategoryForm } from '../../hooks/categories/useCategoryForm';
import { useFlowOptions } from '../../hooks/ledger/useFlowOptions';
import { useSheet } from '../../hooks/useSheet';
import type { RouteProps } from '../../navigation/routes';
import { space } from '../../styles/tokens';

type StoredCategory = NonNullable<ReturnType<typeof useCategoryForm>['stored']>;

function StoredActions({ category, toggleArchived, mergeInto }: StoredCategory) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const others = (useCategories().data ?? []).filter(
    ({ id, type, archived }) => id !== category.id && type === category.type && !archived
  );
  return (
    <>
      <RowsCard>
        <ListRow
          icon="archive"
          title={t(category.archived ? 'categories.restore' : 'categories.archive')}
          detail={t('categories.archiveHint')}
          onPress={toggleArchived}
        />
        <ListRow
          icon="git-merge"
          title={t('categories.mergeWith')}
          detail={t('categories.mergeHint')}
          onPress={sheet.open}
        />
      </RowsCard>
      {sheet.isOpen && (
        <OptionSheet
          label={t('categories.mergeWith')}
          options={others.map(value => ({ value, label: value.name, icon: value.icon }))}
          value={category}
          onChange={mergeInto}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

function Form({ category, type = 'expense' }: { category?: ShownCategory; type?: Flow }) {
  const { t } = useTranslation();
  const flows = useFlowOptions();
  const { form, stored } = useCategoryForm(category, type);
  const { control } = form;
  const chosen = useWatch({ control, name: 'icon' });

  return (
    <FormScreen
      title={t(stored ? 'categories.edit' : 'categories.add')}
      form={form}
      onDelete={stored?.remove}
    >
      {!stored && <SegmentField control={control} name="type" {...flows} />}
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        limit={MAX_NAME_LENGTH}
        autoFocus={!stored}
      />
      <Section title={t('categories.icon')}>
        <Card role="radiogroup" aria-label={t('categories.icon')} style={styles.icons}>
          {CATEGORY_ICONS.map(icon => (
            <Tap
              key={icon}
              role="radio"
              label={t(`icons.${icon}`)}
              aria-checked={icon === chosen}
              onPress={() => form.setValue('icon', icon, { shouldDirty: true })}
              style={styles.icon}
            >
              <IconCircle name={icon} filled={icon === chosen} size={42} />
            </Tap>
          ))}
        </Card>
      </Section>
      {stored && <StoredActions {...stored} />}
    </FormScreen>
  );
}

export function CategoryFormScreen({ route }: RouteProps<'CategoryForm'>) {
  const { t } = useTranslation();
  const { id, type } = route.params ?? {};
  return (
    <LoadedRecord title={t('categories.title')} live={useCategories()}>
      {categories => (
        <Form category={categories.find(({ ids }) => id && ids.includes(id))} type={type} />
      )}
    </LoadedRecord>
  );
}

const styles = StyleSheet.create({
  icons: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: space.s },
  icon: { width: '16.66%', alignItems: 'center', paddingVertical: space.xs },
});
