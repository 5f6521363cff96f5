import { accountRoutes, localeSchema } from '@evcek/core';
import type { i18n } from 'i18next';
import { createApi } from '../api/api';
import { isProblem } from '../problem';
import type { Credentials } from './credentials';

export type ServerSession = Pick<Credentials, 'token' | 'user'>;
type OnUnauthorised = Parameters<typeof createApi>[0]['onUnauthorised'];

/** The server's side of signing in, signing out and deleting. It keeps nothing on the device. */
export function createAccountGateway(baseUrl: string, i18n: i18n) {
  const anonymous = createApi({ baseUrl });
  const apiFor = ({ token, user }: ServerSession, onUnauthorised?: OnUnauthorised) =>
    createApi({ baseUrl, token, userId: user.id, onUnauthorised });

  return {
    apiFor,

    requestCode: (email: string) =>
      anonymous.call(accountRoutes.requestCode, {
        body: { email, locale: localeSchema.parse(i18n.language) },
      }),

    async openSession(email: string, code: string): Promise<ServerSession> {
      const body = await anonymous.call(accountRoutes.verifyCode, { body: { email, code } });
      return anonymous.call(accountRoutes.openSession, { body });
    },

    /** The server is told if it can be reached. The device forgets the token either way. */
    closeSession(session: ServerSession) {
      apiFor(session)
        .call(accountRoutes.closeSession, {})
        .catch(() => undefined);
    },

    /** Safe to repeat when an answer was lost. */
    async deleteAccount(session: ServerSession, signal?: AbortSignal) {
      try {
        await apiFor(session).call(accountRoutes.deleteMe, { signal });
      } catch (error) {
        if (!isProblem(error, 'accountDeleted')) throw error;
      }
    },

    wasDeleted: async (id: string) =>
      (await anonymous.call(accountRoutes.readDeletion, { params: { id } })).deleted,
  };
}

export type AccountGateway = ReturnType<typeof createAccountGateway>;
