import { maskAmounts } from '@evcek/core';
import { type PropsWithChildren, useEffect } from 'react';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useMoney } from '../../hooks/useMoney';
import { announce } from '../../stores/announce';
import { themedStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';

interface BubbleProps extends PropsWithChildren {
  text: string;
  /** Set on the user's side of the thread. */
  own?: boolean;
  /** Set where the first line says what is being answered. */
  headed?: boolean;
  /** Set on a reply that has just come. */
  spoken?: boolean;
}

export function Bubble({ text, own, headed, spoken, children }: BubbleProps) {
  const styles = useStyles();
  const { masked } = useMoney();
  const shown = masked ? maskAmounts(text) : text;
  useEffect(() => {
    if (spoken) announce(shown);
  }, [spoken, shown]);
  const lines = shown.split('\n');
  const heading = headed && lines.length > 1 ? lines.shift() : undefined;
  return (
    <Card accessible style={[styles.bubble, own ? styles.question : styles.reply]}>
      {heading !== undefined && <Text look="strong">{heading}</Text>}
      <Text selectable colour={own ? 'onAccent' : 'text'}>
        {lines.join('\n')}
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
