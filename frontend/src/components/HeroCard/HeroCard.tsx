import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { themedStyles } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { Amount, type AmountProps } from '../Amount/Amount';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Tap } from '../ui/Tap';
import { Detail, Text } from '../ui/Text';

interface Figure extends Pick<AmountProps, 'minor' | 'signed' | 'colour' | 'testID'> {
  label: string;
  onPress?: () => void;
}

interface HeroCardProps {
  main: Figure;
  /** A word on what is wrong with the figure. It turns the card red. */
  alarm?: string;
  /** The line under the figure, in the `onHero` colour. */
  note?: ReactNode;
  underNote?: ReactNode;
  onNotePress?: () => void;
  halves?: readonly [Figure, Figure];
}

function Part({
  onPress,
  style,
  children,
}: PropsWithChildren<{ onPress?: () => void; style?: StyleProp<ViewStyle> }>) {
  return onPress ? (
    <Tap label={null} onPress={onPress} style={style}>
      {children}
    </Tap>
  ) : (
    <View accessible style={style}>
      {children}
    </View>
  );
}

export function HeroCard({
  main: { label, onPress, ...amount },
  alarm,
  note,
  underNote,
  onNotePress,
  halves,
}: HeroCardProps) {
  const styles = useStyles();
  return (
    <View style={styles.shadow}>
      <View style={styles.card}>
        <View style={[styles.sky, alarm !== undefined && styles.alarmed]}>
          <Part onPress={onPress}>
            <Row spread>
              <Text look="heading" colour="onHero">
                {label}
              </Text>
              {alarm !== undefined && (
                <Row gap="xs">
                  <Icon name="alert-circle" colour="expense" size={18} />
                  <Text look="label" colour="expense">
                    {alarm}
                  </Text>
                </Row>
              )}
            </Row>
            <Amount look="hero" colour={alarm ? 'expense' : 'onHero'} {...amount} />
          </Part>
          {note ? (
            <Part onPress={onNotePress} style={onNotePress && styles.noteTarget}>
              <Row gap="xs" wrap>
                {note}
                {onNotePress && <Icon name="chevron-forward" colour="onHero" size={16} />}
              </Row>
              {underNote}
            </Part>
          ) : null}
        </View>
        {halves && (
          <View style={styles.halves}>
            {halves.map(({ label, onPress, ...half }) => (
              <Part key={label} onPress={onPress} style={styles.half}>
                <Detail>{label}</Detail>
                <Amount look="figure" {...half} />
              </Part>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  shadow: { borderRadius: radius.hero, boxShadow: `0 4px 10px ${palette.shadow}` },
  card: { paddingTop: space.xs, borderRadius: radius.hero, overflow: 'hidden' },
  sky: {
    paddingHorizontal: space.l + 2,
    paddingVertical: space.m,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: palette.hero,
    boxShadow: `0 -${space.xs}px 0 ${palette.gold}`,
  },
  alarmed: { backgroundColor: palette.expenseTint },
  noteTarget: { marginVertical: -space.m, paddingVertical: space.m },
  halves: {
    flexDirection: 'row',
    borderTopWidth: 3,
    borderColor: palette.gold,
    backgroundColor: palette.surface,
  },
  half: {
    flex: 1,
    justifyContent: 'space-between',
    marginLeft: -1,
    borderLeftWidth: 1,
    borderColor: palette.gold,
    paddingLeft: space.l + 2,
    paddingRight: space.s,
    paddingVertical: space.m,
  },
}));
