import { accountRoutes } from '@evcek/core';
import type { ServiceContext } from '../context';

export function createProfileService({ api, user }: ServiceContext) {
  return {
    async rename(displayName: string) {
      user.setState(await api.call(accountRoutes.updateMe, { body: { displayName } }));
    },
    signOutOtherDevices: () => api.call(accountRoutes.closeOtherSessions, {}),
  };
}
