import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadedRecord } from '../../components/Loaded/LoadedRecord';
import { type ShownProperty, useProperty } from '../../hooks/portfolio/usePortfolio';

interface LoadedPropertyProps {
  id?: string;
  children: (property: ShownProperty) => ReactNode;
}

/** Gates a form about one of the user's own properties. */
export function LoadedProperty({ id, children }: LoadedPropertyProps) {
  const { t } = useTranslation();
  return (
    <LoadedRecord title={t('assetClasses.property')} live={useProperty(id, 'own')}>
      {children}
    </LoadedRecord>
  );
}
