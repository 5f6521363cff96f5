import { useStore } from 'zustand';
import { useServices } from '../../context/services';

/** The signed-in user's record, which is the app's one source of premium and membership. */
export const useAccount = () => useStore(useServices().user);
