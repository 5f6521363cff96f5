import type { Flow } from '@evcek/core';
import { useEffect, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type FieldProps, useField } from '../../hooks/form/useField';
import { type ShownCategory, useCategoryChoices } from '../../hooks/categories/useCategories';
import { useNavigate } from '../../hooks/useNavigate';
import { useSheet } from '../../hooks/useSheet';
import { Sheet } from '../Sheet/Sheet';
import { IconGrid, IconTile } from '../ui/IconGrid';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { ErrorText } from '../ui/TextBox';

type CategoryFieldProps<Values extends FieldValues, Saved> = FieldProps<
  Values,
  string | null,
  Saved
> & {
  type: Flow;
  /** Tapping the chosen one again clears it. */
  optional?: boolean;
};

/** The most used categories at one tap, and the rest behind "Tümü". */
export function CategoryField<Values extends FieldValues, Saved>({
  type,
  optional,
  ...props
}: CategoryFieldProps<Values, Saved>) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const sheet = useSheet();
  const { value, onChange, error } = useField<Values, string | null, Saved>(props);
  const { favourites, all, chosen } = useCategoryChoices(type, value);

  // A category that the user leaves the form to add is the one that they want.
  const knownIds = useRef<string[]>(null);
  useEffect(() => {
    const added = all.find(({ id }) => knownIds.current?.includes(id) === false);
    if (!added) return;
    knownIds.current = null;
    onChange(added.id);
  });

  // One that is deleted elsewhere, or leaves with the household, is asked for again.
  const lastChosen = useRef<string>(null);
  useEffect(() => {
    if (chosen) lastChosen.current = value;
    else if (value && value === lastChosen.current && all.length > 0) onChange(null);
  });

  const tile = ({ id, name, icon }: ShownCategory) => (
    <IconTile
      key={id}
      label={name}
      icon={icon}
      selected={id === chosen?.id}
      onPress={() => {
        sheet.close();
        onChange(optional && id === chosen?.id ? null : id);
      }}
    />
  );

  return (
    <Section title={t('ledger.category')}>
      <ErrorText text={error} />
      <IconGrid label={t('ledger.category')}>
        {favourites.map(tile)}
        <IconTile label={t('common.all')} icon="ellipsis-horizontal" onPress={sheet.open} />
      </IconGrid>
      {value === 'debt' && (
        <Notice
          text={t('categories.cardHint')}
          action={{ label: t('more.Cards'), onPress: () => navigate('Cards') }}
        />
      )}
      {sheet.isOpen && (
        <Sheet title={t('ledger.category')} onClose={sheet.close}>
          <IconGrid label={t('categories.title')}>
            {all.map(tile)}
            <IconTile
              label={t('categories.add')}
              icon="add"
              onPress={() => {
                sheet.close();
                knownIds.current = all.map(({ id }) => id);
                navigate('CategoryForm', { type });
              }}
            />
          </IconGrid>
        </Sheet>
      )}
    </Section>
  );
}
