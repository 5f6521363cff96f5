import { flowOf, isGone, scopeSchema } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/Sheet/OptionSheet';
import { Chip } from '../../components/ui/Chip';
import { Row } from '../../components/ui/Layout';
import { Section } from '../../components/ui/Section';
import type { ChoiceProps } from '../../components/ui/Segments';
import { useCardChoices } from '../../hooks/cards/useCards';
import { useCategories } from '../../hooks/categories/useCategories';
import type { Selection } from '../../hooks/ledger/useSelection';
import { useProperties } from '../../hooks/property/useProperties';
import { useScope } from '../../hooks/useScope';
import { useSheet } from '../../hooks/useSheet';
import type { RowChange } from '../../services/ledger/rowChange';

interface ChangeChipProps extends Pick<ChoiceProps<RowChange>, 'label' | 'options'> {
  selection: Selection;
}

/** It shows only where there is something to choose between. */
function ChangeChip({ selection, label, options }: ChangeChipProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  if (options.length < 2) return null;
  const nameOf = (change: RowChange) => options.find(({ value }) => value === change)?.label ?? '';
  return (
    <>
      <Chip
        kind="menu"
        label={label}
        spokenLabel={t('selection.change', { field: label })}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet<RowChange>
          label={label}
          options={options}
          value={{}}
          onChange={change => selection.change(change, `${label}: ${nameOf(change)}`)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

/** What can be changed in the selected rows. */
export function SelectionBar({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  const flows = new Set(selection.rows.map(row => flowOf(row.type)));
  const categories = (useCategories().data ?? []).filter(
    ({ type, archived }) => flows.has(type) && !archived
  );
  const scopes = useScope().inHousehold ? scopeSchema.options : [];
  const cards = useCardChoices().data?.cards ?? [];
  const properties = useProperties().data?.filter(property => !isGone(property)) ?? [];
  const linkOptions = (
    field: 'cardId' | 'propertyId',
    none: string,
    records: { id: string; name: string }[]
  ) =>
    [{ id: undefined, name: none }, ...records].map(({ id, name }) => ({
      value: { [field]: id },
      label: name,
    }));

  return (
    <Section title={t('selection.changeAll')}>
      <Row wrap gap="xs">
        <ChangeChip
          selection={selection}
          label={t('ledger.category')}
          options={categories.map(({ id, name, icon }) => ({
            value: { categoryId: id },
            label: name,
            icon,
          }))}
        />
        <ChangeChip
          selection={selection}
          label={t('scope.label')}
          options={scopes.map(scope => ({ value: { scope }, label: t(`scope.${scope}`) }))}
        />
        <ChangeChip
          selection={selection}
          label={t('selection.card')}
          options={linkOptions('cardId', t('cards.cash'), cards)}
        />
        <ChangeChip
          selection={selection}
          label={t('selection.property')}
          options={linkOptions('propertyId', t('links.none'), properties)}
        />
      </Row>
    </Section>
  );
}
