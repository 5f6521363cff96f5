import { accountRoutes } from '@evcek/core';
import type { SignInService } from '../service/signInService';
import type { Serve } from './serve';

export function signInController(serve: Serve, signIn: SignInService) {
  serve(accountRoutes.requestCode, ({ body, ip }) => signIn.mailCode(body, ip));
  serve(accountRoutes.verifyCode, ({ body, ip }) => signIn.verifyCode(body, ip));
  serve(accountRoutes.openSession, ({ body }) => signIn.openSession(body.identityToken));
  serve(accountRoutes.closeSession, ({ caller }) => signIn.closeSession(caller));
  serve(accountRoutes.closeOtherSessions, ({ caller }) => signIn.closeOtherSessions(caller));
}
