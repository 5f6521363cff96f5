import type { CardStatement, StatementState } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { DuePill } from '../../components/PaymentRow/PaymentRow';
import { Pill } from '../../components/ui/Pill';
import type { Tone } from '../../styles/palette';

const TONES = {
  open: 'accent',
  partPaid: 'warning',
  paid: 'income',
  carried: 'accent',
} satisfies Partial<Record<StatementState, Tone>>;

export function StatementPill({ statement: { state, dueDate } }: { statement: CardStatement }) {
  const { t } = useTranslation();
  if (state === 'future' || state === 'empty') return null;
  if (state === 'due') return <DuePill type="expense" date={dueDate} />;
  return <Pill tone={TONES[state]} label={t(`statements.state.${state}`)} />;
}
