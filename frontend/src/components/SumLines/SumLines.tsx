import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { Amount } from '../Amount/Amount';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Detail, Text } from '../ui/Text';

export interface SumLine {
  label: string;
  minor: number;
  /** Shown even when it is zero. */
  always?: boolean;
}

interface SumLinesProps extends PropsWithChildren {
  /** Signed, and adding up to the total. */
  lines: readonly SumLine[];
  total: SumLine;
  note?: string;
}

/** A sum written out as on a receipt. */
export function SumLines({ lines, total, note, children }: SumLinesProps) {
  const styles = useStyles();
  return (
    <Card>
      {lines
        .filter(({ minor, always }) => always ?? minor !== 0)
        .map(({ label, minor }, index) => (
          <Row key={label} accessible spread>
            <Text style={styles.label}>{label}</Text>
            <View style={styles.amount}>
              <Amount look="body" minor={minor} signed={index > 0} />
            </View>
          </Row>
        ))}
      <Row accessible spread style={styles.total}>
        <Text look="strong" style={styles.label}>
          {total.label}
        </Text>
        <View style={styles.amount}>
          <Amount look="figure" minor={total.minor} />
        </View>
      </Row>
      {note ? <Detail>{note}</Detail> : null}
      {children}
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  amount: { marginLeft: 'auto', maxWidth: '100%' },
  total: { marginTop: space.xs, paddingTop: space.s, borderTopWidth: 2, borderColor: palette.gold },
}));
