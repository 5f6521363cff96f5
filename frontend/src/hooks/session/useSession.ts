import { useStore } from 'zustand';
import { useAppServices } from '../../context/services';

export function useSession() {
  const { session } = useAppServices();
  return { ...session, state: useStore(session.state) };
}
