import { MASKED_AMOUNT, writeLira } from '@evcek/core';
import type { Group, Item } from '@evcek/core/src/rules/import';
import { Amount } from '../../components/Amount/Amount';
import type { IconName } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useLineWords } from '../../hooks/import/useLineWords';
import { useMoney } from '../../hooks/useMoney';

const ICONS: Record<Group, IconName> = {
  new: 'pricetag',
  matched: 'link',
  known: 'checkmark-done',
  skipped: 'remove',
  unreadable: 'help',
};

export function LineRow({ item, onPress }: { item: Item; onPress?: () => void }) {
  const { masked } = useMoney();
  const { icon, ...words } = useLineWords(item);
  const { group, type, line, amountMinor, choice } = item;
  const flow = (type ? type === 'expense' : line.outflow) ? 'expense' : 'income';
  const counts = type && (group === 'new' || group === 'matched');

  const value =
    line.currency && !choice.amountMinor ? (
      <Text look="strong" colour="muted">
        {masked ? MASKED_AMOUNT : `${writeLira(amountMinor).replace('₺', '')} ${line.currency}`}
      </Text>
    ) : (
      <Amount
        signed
        minor={flow === 'expense' ? -amountMinor : amountMinor}
        colour={counts ? flow : 'muted'}
      />
    );

  return (
    <ListRow
      {...words}
      icon={icon ?? ICONS[group]}
      tone={counts ? flow : group === 'unreadable' ? 'warning' : 'accent'}
      value={amountMinor > 0 && value}
      onPress={onPress}
    />
  );
}
