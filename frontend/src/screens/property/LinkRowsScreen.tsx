import { PROPERTY_CATEGORIES } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { LedgerList } from '../../components/LedgerList/LedgerList';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { Screen } from '../../components/Screen/Screen';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { Row } from '../../components/ui/Layout';
import { Detail } from '../../components/ui/Text';
import { useCategories } from '../../hooks/categories/useCategories';
import type { ShownProperty } from '../../hooks/portfolio/usePortfolio';
import { useLinkRows } from '../../hooks/property/useLinkRows';
import type { RouteProps } from '../../navigation/routes';
import { LoadedProperty } from '../portfolio/LoadedProperty';
import { SearchBox } from '../ledger/SearchBox';

function Picker({ property }: { property: ShownProperty }) {
  const { t } = useTranslation();
  const { categoryOf } = useCategories();
  const { filter, selection, typed, setTyped, setCategoryId, link, busy } = useLinkRows(property);
  const count = selection.rows.length;
  return (
    <Screen
      ownScroll
      title={t('links.title')}
      subtitle={property.name}
      actions={<PrivacyButton />}
      footer={
        <>
          {count > 0 && <Detail align="center">{t('links.selected', { count })}</Detail>}
          <Button label={t('links.save')} disabled={count === 0} busy={busy} onPress={link} />
        </>
      }
    >
      <LedgerList
        filter={filter}
        selection={selection}
        top={
          <>
            <Row wrap role="radiogroup" aria-label={t('links.category')}>
              {[...PROPERTY_CATEGORIES, undefined].map(id => (
                <Chip
                  key={id ?? ''}
                  label={id ? categoryOf(id).name : t('links.anyCategory')}
                  selected={id === filter.categoryId}
                  onPress={() => setCategoryId(id)}
                />
              ))}
            </Row>
            <SearchBox value={typed} onChangeText={setTyped} />
            <Row spread>
              <Button
                kind="plain"
                icon="checkmark-done"
                label={t('links.selectAll')}
                onPress={selection.pickAll}
              />
              {count > 0 && (
                <Button kind="plain" label={t('links.clear')} onPress={selection.start} />
              )}
            </Row>
          </>
        }
        empty={<EmptyState icon="link" text={t('links.empty')} />}
      />
    </Screen>
  );
}

export const LinkRowsScreen = ({ route }: RouteProps<'LinkRows'>) => (
  <LoadedProperty id={route.params?.id}>
    {property => <Picker property={property} />}
  </LoadedProperty>
);
