/** Live regions. On a phone `aria-live` and the alert role say nothing, so these announce themselves. */
import { useEffect, useRef } from 'react';
import { announce } from '../../stores/announce';
import { Text, type TextProps } from './Text';

type SpokenProps = TextProps & { children: string };

/** Spoken when it appears, and when it changes. */
export function AlertText(props: SpokenProps) {
  useEffect(() => announce(props.children), [props.children]);
  return <Text role="alert" {...props} />;
}

/** Spoken only when it changes. */
export function LiveText(props: SpokenProps) {
  const shown = useRef(props.children);
  useEffect(() => {
    if (props.children !== shown.current) announce(props.children);
    shown.current = props.children;
  }, [props.children]);
  return <Text aria-live="polite" {...props} />;
}
