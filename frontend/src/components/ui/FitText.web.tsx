import { Text, type TextProps } from './Text';

const FRAME = { display: 'flex', minWidth: 0, maxWidth: '100%', overflow: 'clip' } as const;
const LINE = { display: 'flex', flex: 'none', transformOrigin: 'left' } as const;

/** The line that each observed element, a frame or the line itself, belongs to. */
const lines = new WeakMap<Element, HTMLElement>();

// One observer measures every line before it scales any, so that the page is laid out once.
const observer = new ResizeObserver(entries => {
  const fits = entries
    .flatMap(({ target }) => lines.get(target) ?? [])
    .map(line => ({ line, room: (line.parentElement?.offsetWidth ?? 0) / line.offsetWidth }));
  for (const { line, room } of fits) line.style.scale = room < 1 ? String(room) : '';
});

function keepFitted(line: HTMLDivElement) {
  const observed = [line, line.parentElement ?? line];
  for (const element of observed) {
    lines.set(element, line);
    observer.observe(element);
  }
  return () => observed.forEach(element => observer.unobserve(element));
}

/** One line that shrinks before it is ever cut. A browser has no `adjustsFontSizeToFit`. */
export function FitText(props: TextProps) {
  return (
    <div style={FRAME}>
      <div ref={keepFitted} style={LINE}>
        <Text {...props} />
      </div>
    </div>
  );
}
