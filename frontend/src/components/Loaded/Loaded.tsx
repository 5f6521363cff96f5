import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Live } from '../../hooks/useLive';
import { useProblemWords } from '../../hooks/useProblemWords';
import { EmptyState } from '../EmptyState/EmptyState';
import { Spinner } from '../ui/Spinner';

export function LoadFailure({ error, retry }: Pick<Live<unknown>, 'error' | 'retry'>) {
  const { t } = useTranslation();
  const wordProblem = useProblemWords();
  return (
    <EmptyState
      icon="alert-circle"
      tone="expense"
      text={wordProblem(error, t('common.loadFailed'))}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}

interface LoadedProps<Data> {
  live: Live<Data>;
  children: (data: Data) => ReactNode;
}

/** Draws what has been read, or that it is on its way, or that it failed. */
export function Loaded<Data>({ live, children }: LoadedProps<Data>) {
  if (live.error) return <LoadFailure {...live} />;
  return live.data === undefined ? <Spinner /> : children(live.data);
}
