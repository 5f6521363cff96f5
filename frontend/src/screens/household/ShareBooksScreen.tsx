import { useTranslation } from 'react-i18next';
import { MonthPicker } from '../../components/Calendar/MonthPicker';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { LedgerList } from '../../components/LedgerList/LedgerList';
import { Screen } from '../../components/Screen/Screen';
import { Button } from '../../components/ui/Button';
import { RowsCard } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useShareBooks } from '../../hooks/household/useShareBooks';
import { MatchSummary } from '../ledger/MatchSummary';

/** The preview is the very list of transactions that will be shared. */
export function ShareBooksScreen() {
  const { t } = useTranslation();
  const { filter, extras, ready, busy, setFrom, share } = useShareBooks();
  return (
    <Screen
      ownScroll
      title={t('shareBooks.title')}
      subtitle={t('shareBooks.from')}
      footer={
        <Button label={t('shareBooks.share')} disabled={!ready} busy={busy} onPress={share} />
      }
    >
      <LedgerList
        filter={filter}
        top={
          <>
            <MonthPicker period={filter.from} onChange={setFrom} />
            <Notice text={t('shareBooks.text')} />
            {extras.length > 0 && (
              <RowsCard>
                {extras.map(({ name, count, ...choice }) => (
                  <SwitchRow
                    key={name}
                    title={t(`shareBooks.${name}`)}
                    detail={t('shareBooks.count', { count })}
                    {...choice}
                  />
                ))}
              </RowsCard>
            )}
            <MatchSummary filter={filter} />
          </>
        }
        empty={<EmptyState icon="receipt" text={t('shareBooks.empty')} />}
      />
    </Screen>
  );
}
