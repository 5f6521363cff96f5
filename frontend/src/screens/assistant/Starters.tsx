import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { RowsCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { Detail } from '../../components/ui/Text';

const STARTERS = [
  ['spending', 'pie-chart'],
  ['rises', 'trending-up'],
  ['budgets', 'speedometer'],
  ['saving', 'flag'],
  ['wealth', 'home'],
] as const;

/** The empty thread: what the assistant is told, and questions to begin with. */
export function Starters({ onAsk }: { onAsk: (question: string) => void }) {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState icon="sparkles" text={t('assistant.empty')} />
      <RowsCard>
        {STARTERS.map(([topic, icon]) => {
          const question = t(`assistant.starters.${topic}`);
          return (
            <MenuRow key={topic} icon={icon} title={question} onPress={() => onAsk(question)} />
          );
        })}
      </RowsCard>
      <Detail align="center">{t('assistant.whatIsSent')}</Detail>
    </>
  );
}
