import type { Doubt, Format, Layout } from '@evcek/core/src/rules/import';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../components/ui/Chips';
import { useCellText } from '../../hooks/import/useLineWords';
import { useDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import { joinDetails } from '../../i18n/joinDetails';

interface DoubtQuestionProps {
  doubt: Doubt;
  layout: Layout;
  onAnswer: (format: Partial<Format>) => void;
}

/** Shows one cell read both ways. The likelier reading is chosen already. */
export function DoubtQuestion({ doubt, layout, onAnswer }: DoubtQuestionProps) {
  const { t } = useTranslation();
  const { lira } = useMoney();
  const dates = useDates();
  const cellText = useCellText();

  function wording(): [question: string, answers: Record<string, string>] {
    switch (doubt.about) {
      case 'order': {
        const { dayFirst, monthFirst } = doubt.readings;
        const word = (day: string | null) => (day ? dates.long(day) : doubt.cell);
        return [
          t('importing.doubts.order', { cell: doubt.cell }),
          { dayFirst: word(dayFirst), monthFirst: word(monthFirst) },
        ];
      }
      case 'mark':
        return [
          t('importing.doubts.mark', { cell: cellText(doubt.cell) }),
          { ',': lira(doubt.readings[','] ?? 0), '.': lira(doubt.readings['.'] ?? 0) },
        ];
      case 'outSign': {
        const [own, other] = doubt.minor < 0 ? ['negative', 'positive'] : ['positive', 'negative'];
        const row = joinDetails(doubt.text, lira(Math.abs(doubt.minor)));
        return [
          t('importing.doubts.outSign', { row }),
          { [own]: t('flow.expense'), [other]: t('flow.income') },
        ];
      }
    }
  }

  const [question, answers] = wording();
  return (
    <Chips<string>
      label={question}
      options={Object.entries(answers).map(([value, label]) => ({ value, label }))}
      value={layout[doubt.about]}
      onChange={answer => onAnswer({ [doubt.about]: answer })}
    />
  );
}
