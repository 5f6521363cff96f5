import type { Scope } from '@evcek/core';
import { useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type FieldProps, useField } from '../../hooks/form/useField';
import { Notice } from '../ui/Notice';

/** The scope field outside a household. A form that was begun as shared becomes personal. */
export function NoHousehold<Values extends FieldValues, Saved>(
  props: FieldProps<Values, Scope, Saved>
) {
  const { t } = useTranslation();
  const { value, onChange } = useField<Values, Scope, Saved>(props);
  const [wasShared] = useState(value === 'household');
  useEffect(() => {
    if (value === 'household') onChange('personal');
  }, [value, onChange]);
  return wasShared && <Notice tone="warning" text={t('household.savesAsPersonal')} />;
}
