import { accountRoutes } from '@evcek/core';
import type { AccountService } from '../service/accountService';
import type { Serve } from './serve';

export function accountController(serve: Serve, accounts: AccountService) {
  serve(accountRoutes.readMe, ({ caller }) => Promise.resolve(caller.user));
  serve(accountRoutes.updateMe, ({ caller, body }) =>
    accounts.rename(caller.user.id, body.displayName)
  );
  serve(accountRoutes.deleteMe, ({ caller }) => accounts.erase(caller.user.id));
  serve(accountRoutes.purchase, ({ caller, body }) =>
    accounts.recordPurchase(caller.user.id, body.receipt)
  );
}
