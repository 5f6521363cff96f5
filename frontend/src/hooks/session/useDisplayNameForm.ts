import { accountRoutes } from '@evcek/core';
import { useServices } from '../../context/services';
import { useFormScreen } from '../form/useFormScreen';
import { useAccount } from './useAccount';

export function useDisplayNameForm() {
  const { profile } = useServices();
  return useFormScreen({
    schema: accountRoutes.updateMe.body,
    initial: { displayName: useAccount().displayName },
    save: ({ displayName }) => profile.rename(displayName),
  });
}
