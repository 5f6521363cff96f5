import { importSourceSchema } from '@evcek/core';
import type { Format, Layout, Role } from '@evcek/core/src/rules/import';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet/Sheet';
import { Button } from '../../components/ui/Button';
import { RowsCard } from '../../components/ui/Card';
import { Chips } from '../../components/ui/Chips';
import { MenuRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { Segments } from '../../components/ui/Segments';
import { Detail } from '../../components/ui/Text';
import { useCellText } from '../../hooks/import/useLineWords';
import { useSheet } from '../../hooks/useSheet';
import { importing } from '../../i18n/tr/import';

const ROLES = Object.keys(importing.columns.roles) as (Role | 'none')[];

/** Only a description can be in several columns, and an amount is in one column or in two. */
function withRole(roles: Format['roles'], at: number, role: Role | null) {
  const rivals =
    role === 'amount' ? ['out', 'in'] : role === 'out' || role === 'in' ? ['amount'] : [];
  const givesWay = (other: Role) => rivals.includes(other) || (other === role && role !== 'text');
  return roles.map((other, index) =>
    index === at ? role : other && givesWay(other) ? null : other
  );
}

interface ColumnsProps {
  layout: Layout;
  onCorrect: (format: Partial<Format> | null) => void;
}

function ColumnEditor({ layout, onCorrect }: ColumnsProps) {
  const { t } = useTranslation();
  const cellText = useCellText();
  const [editing, setEditing] = useState<number>();
  const { columns, roles, outSign } = layout;
  const nameOf = (index: number) =>
    columns[index]?.name || t('importing.columns.unnamed', { number: index + 1 });

  if (editing !== undefined)
    return (
      <Chips<Role | 'none'>
        label={nameOf(editing)}
        options={ROLES.map(value => ({ value, label: t(`importing.columns.roles.${value}`) }))}
        value={roles[editing] ?? 'none'}
        onChange={role => {
          setEditing(undefined);
          if (role !== (roles[editing] ?? 'none'))
            onCorrect({ roles: withRole(roles, editing, role === 'none' ? null : role) });
        }}
      />
    );

  return (
    <>
      <Segments
        label={t('importing.columns.source')}
        options={importSourceSchema.options.map(value => ({
          value,
          label: t(`importing.columns.sources.${value}`),
        }))}
        value={layout.source}
        onChange={source => onCorrect({ source })}
      />
      <Detail>{t('importing.columns.hint')}</Detail>
      <RowsCard>
        {columns.map(
          ({ name, example }, index) =>
            name + example !== '' && (
              <MenuRow
                key={index}
                title={nameOf(index)}
                detail={cellText(example)}
                value={
                  roles[index] && (
                    <Pill tone="accent" label={t(`importing.columns.roles.${roles[index]}`)} />
                  )
                }
                onPress={() => setEditing(index)}
              />
            )
        )}
      </RowsCard>
      <Button
        kind="outline"
        icon="swap-vertical"
        label={t('importing.columns.flip')}
        onPress={() => onCorrect({ outSign: outSign === 'negative' ? 'positive' : 'negative' })}
      />
      {layout.corrected && (
        <Button kind="plain" label={t('importing.columns.reset')} onPress={() => onCorrect(null)} />
      )}
    </>
  );
}

/** How a table was read, whether its balance bears that out, and the way to correct it. */
export function Columns({ layout, onCorrect }: ColumnsProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { balanceBreaks: breaks, columns, roles } = layout;
  const column = columns[roles.indexOf('balance')]?.name || t('importing.columns.roles.balance');
  const used = columns.flatMap(({ name }, index) => (name && roles[index] ? name : []));

  function correct(format: Partial<Format> | null) {
    onCorrect(format);
    // The swap shows only in the figures behind the sheet.
    if (format?.outSign) sheet.close();
  }

  return (
    <>
      {breaks?.[0] !== undefined && (
        <Notice
          tone="warning"
          text={t('importing.balanceBreaks', { column, count: breaks.length, row: breaks[0] })}
        />
      )}
      <RowsCard>
        <MenuRow
          icon="grid"
          title={t('importing.columns.title')}
          detail={breaks?.length === 0 ? t('importing.balanceAgrees', { column }) : used.join(', ')}
          onPress={sheet.open}
        />
      </RowsCard>
      {sheet.isOpen && (
        <Sheet title={t('importing.columns.title')} onClose={sheet.close}>
          <ColumnEditor layout={layout} onCorrect={correct} />
        </Sheet>
      )}
    </>
  );
}
