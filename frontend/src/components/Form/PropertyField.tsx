import { isGone, PROPERTY_CATEGORIES } from '@evcek/core';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type FieldProps, useField } from '../../hooks/form/useField';
import { useProperties } from '../../hooks/property/useProperties';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { ChipField } from './ChoiceFields';

type PropertyFieldProps<Values extends FieldValues, Saved> = FieldProps<
  Values,
  string | null,
  Saved
> & { categoryId?: string | null };

/**
 * Which property a row or a bill belongs to. It shows only for someone who has one: open for the
 * categories that a property has, and as one chip for the rest.
 */
export function PropertyField<Values extends FieldValues, Saved>({
  categoryId,
  ...field
}: PropertyFieldProps<Values, Saved>) {
  const { t } = useTranslation();
  const { value } = useField<Values, string | null, Saved>(field);
  const [opened, setOpened] = useState(false);
  const all = useProperties().data ?? [];
  const choices = all.filter(property => property.id === value || !isGone(property));
  // Another member's private property: the link is neither shown nor replaced.
  const isHidden = value && !choices.some(({ id }) => id === value);
  if (choices.length === 0 || isHidden) return null;

  if (!opened && !value && !PROPERTY_CATEGORIES.some(id => id === categoryId)) {
    return (
      <Row>
        <Chip kind="button" icon="home" label={t('links.choose')} onPress={() => setOpened(true)} />
      </Row>
    );
  }
  return (
    <ChipField<Values, string | null, Saved>
      {...field}
      label={t('assetClasses.property')}
      options={[
        { value: null, label: t('links.none') },
        ...choices.map(({ id, name }, place) => {
          const namesakes = choices.slice(0, place).filter(other => other.name === name).length;
          return { value: id, label: namesakes > 0 ? `${name} (${namesakes + 1})` : name };
        }),
      ]}
      onChanged={() => setOpened(true)}
    />
  );
}
