import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { RowsCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import type { ChoiceProps } from '../ui/Segments';
import { Sheet } from './Sheet';

type OptionSheetProps<Value> = PropsWithChildren<ChoiceProps<Value> & { onClose: () => void }>;

/** A list to pick one from. Picking closes it. */
export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
  children,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={label} onClose={onClose}>
      {children}
      <View role="radiogroup" aria-label={label}>
        <RowsCard>
          {options.map((option, index) => (
            <ListRow
              key={index}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              icon={option.icon}
              mark={option.value === value && <Icon name="checkmark" />}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
            />
          ))}
        </RowsCard>
      </View>
    </Sheet>
  );
}
