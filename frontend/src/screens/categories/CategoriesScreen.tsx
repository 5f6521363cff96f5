import type { Flow } from '@evcek/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded/Loaded';
import { Screen } from '../../components/Screen/Screen';
import { RowsCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { MenuRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Segments } from '../../components/ui/Segments';
import { type ShownCategory, useCategories } from '../../hooks/categories/useCategories';
import { useFlowOptions } from '../../hooks/ledger/useFlowOptions';
import { useNavigate } from '../../hooks/useNavigate';

export function CategoriesScreen() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [type, setType] = useState<Flow>('expense');

  const rows = (categories: ShownCategory[], archived: boolean) =>
    categories
      .filter(category => category.type === type && category.archived === archived)
      .map(({ id, name, icon }) => (
        <MenuRow
          key={id}
          icon={icon}
          tone={type}
          title={name}
          onPress={() => navigate('CategoryForm', { id })}
        />
      ));

  return (
    <Screen
      title={t('categories.title')}
      actions={
        <IconButton
          kind="gold"
          icon="add"
          label={t('categories.add')}
          onPress={() => navigate('CategoryForm', { type })}
        />
      }
    >
      <Segments {...useFlowOptions()} value={type} onChange={setType} />
      <Loaded live={useCategories()}>
        {categories => {
          const archived = rows(categories, true);
          return (
            <>
              <RowsCard>{rows(categories, false)}</RowsCard>
              {archived.length > 0 && (
                <Section title={t('categories.archiveTitle')}>
                  <RowsCard>{archived}</RowsCard>
                </Section>
              )}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
