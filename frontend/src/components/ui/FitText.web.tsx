import { useLayoutEffect, useRef } from 'react';
import { Text, type TextProps } from './Text';

const FRAME = { display: 'flex', minWidth: 0, maxWidth: '100%', overflow: 'clip' } as const;
const LINE = { display: 'flex', flex: 'none', transformOrigin: 'left' } as const;

/** One line that shrinks before it is ever cut. A browser has no `adjustsFontSizeToFit`. */
export function FitText(props: TextProps) {
  const lineRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const line = lineRef.current;
    const frame = line?.parentElement;
    if (!line || !frame) return;
    const observer = new ResizeObserver(() => {
      line.style.scale = String(Math.min(1, frame.offsetWidth / (line.offsetWidth || 1)));
    });
    observer.observe(frame);
    observer.observe(line);
    return () => observer.disconnect();
  }, []);

  return (
    <div style={FRAME}>
      <div ref={lineRef} style={LINE}>
        <Text {...props} />
      </div>
    </div>
  );
}
