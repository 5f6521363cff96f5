import { useStore } from 'zustand';
import { useServices } from '../../context/services';
import { useAction } from '../useAction';
import { useLive } from '../useLive';

export const useSyncStatus = () => useStore(useServices().sync.status);

export const useFirstDownload = () => useStore(useServices().firstDownload.state);

/** The count of writes that the server has yet to get, and a way to try at once. */
export function useWaitingWrites() {
  const { sync } = useServices();
  const { run } = useAction();
  const count = useLive(['waitingWrites'], ['queue', 'household'], sync.waiting).data ?? 0;
  return { count, retry: () => run(sync.now) };
}
