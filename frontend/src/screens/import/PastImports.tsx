import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Button } from '../../components/ui/Button';
import { RowsCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import type { FinishedImport } from '../../hooks/import/useImport';
import { useDates } from '../../hooks/useDates';
import { useStack } from '../../hooks/useNavigate';
import { usePeriod } from '../../hooks/usePeriod';
import { joinDetails } from '../../i18n/joinDetails';
import type { PastImport } from '../../services/import/importQueries';

const SHOWN_AT_FIRST = 10;

const countsOf = (t: TFunction, { added, matched }: PastImport) =>
  joinDetails(
    added > 0 && t('importing.added', { count: added }),
    matched > 0 && t('importing.matched', { count: matched })
  );

export function FinishedNotice({ finished }: { finished: FinishedImport }) {
  const { t } = useTranslation();
  const stack = useStack();
  const month = usePeriod();

  function show() {
    if (finished.period) month.onChange(finished.period);
    stack.popTo('Tabs', { screen: 'Transactions' });
  }

  return (
    <EmptyState
      icon="checkmark"
      tone="income"
      text={countsOf(t, finished) || t('importing.nothingNew')}
      action={{ label: t('common.show'), onPress: show }}
    />
  );
}

interface PastImportsProps {
  imports: readonly PastImport[];
  onUndo: (past: PastImport) => void;
}

export function PastImports({ imports, onUndo }: PastImportsProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (imports.length === 0) return null;

  const more = { label: t('common.all'), onPress: () => setShown(Infinity) };
  return (
    <Section title={t('importing.past')} link={imports.length > shown ? more : undefined}>
      <RowsCard>
        {imports.slice(0, shown).map(past => (
          <ListRow
            key={past.id}
            title={past.fileName}
            detail={joinDetails(dates.moment(past.importedAt), countsOf(t, past))}
            control={<Button kind="plain" label={t('common.undo')} onPress={() => onUndo(past)} />}
          />
        ))}
      </RowsCard>
    </Section>
  );
}
