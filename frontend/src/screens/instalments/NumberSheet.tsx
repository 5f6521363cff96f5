import { View } from 'react-native';
import { grid, GridCell } from '../../components/Calendar/GridCell';
import { Sheet, type SheetProps } from '../../components/Sheet/Sheet';
import { Card } from '../../components/ui/Card';
import { Detail } from '../../components/ui/Text';

interface NumberSheetProps extends Omit<SheetProps, 'children'> {
  hint: string;
  highest: number;
  value: number;
  nameOf: (number: number) => string;
  onPick: (number: number) => void;
}

/** The numbers from 1 up. The first means "none of this", so it is spelt out on a line of its own. */
export function NumberSheet({ hint, highest, value, nameOf, onPick, ...sheet }: NumberSheetProps) {
  return (
    <Sheet {...sheet}>
      <Detail>{hint}</Detail>
      <Card>
        <View style={grid}>
          {Array.from({ length: highest }, (_, index) => index + 1).map(number => (
            <GridCell
              key={number}
              columns={number === 1 ? 1 : 5}
              text={number === 1 ? nameOf(number) : String(number)}
              label={nameOf(number)}
              selected={number === value}
              onPress={() => {
                onPick(number);
                sheet.onClose();
              }}
            />
          ))}
        </View>
      </Card>
    </Sheet>
  );
}
