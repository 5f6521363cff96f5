import { maskAmounts } from '@evcek/core';
import type { PropsWithChildren } from 'react';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useMoney } from '../../hooks/useMoney';
import { themedStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';

interface BubbleProps extends PropsWithChildren {
  text: string;
  /** Set on the user's side of the thread. */
  own?: boolean;
}

export function Bubble({ text, own, children }: BubbleProps) {
  const styles = useStyles();
  const { masked } = useMoney();
  return (
    <Card accessible style={[styles.bubble, own ? styles.question : styles.reply]}>
      <Text selectable colour={own ? 'onAccent' : 'text'}>
        {masked ? maskAmounts(text) : text}
      </Text>
      {children}
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  bubble: { maxWidth: '92%', paddingVertical: space.m },
  question: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: space.xs,
    backgroundColor: palette.accent,
  },
  reply: { alignSelf: 'flex-start', borderBottomLeftRadius: space.xs },
}));
