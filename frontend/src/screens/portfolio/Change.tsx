import type { Minor } from '@evcek/core';
import { Detail } from '../../components/ui/Text';
import { useMoney } from '../../hooks/useMoney';

export const colourOfChange = (change: Minor) =>
  change > 0 ? 'income' : change < 0 ? 'expense' : 'muted';

/** From one amount to another, as a signed percent. One that rounds to nothing is not coloured. */
export function Change({ from, to }: { from: Minor; to: Minor }) {
  const change = BigInt(to) - BigInt(from);
  const percent = useMoney().percent(change, from, { signed: true });
  return <Detail colour={colourOfChange(/[1-9]/.test(percent) ? change : 0)}>{percent}</Detail>;
}
