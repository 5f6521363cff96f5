import { accountRoutes } from '@evcek/core';
import type { AccountService } from '../service/accountService';
import type { DeletionService } from '../service/deletion/deletionService';
import type { Serve } from './serve';

export function accountController(
  serve: Serve,
  accounts: AccountService,
  deletions: DeletionService
) {
  serve(accountRoutes.readMe, ({ caller }) => Promise.resolve(caller.user));
  serve(accountRoutes.updateMe, ({ caller, body }) =>
    accounts.rename(caller.user.id, body.displayName)
  );
  serve(accountRoutes.deleteMe, ({ caller }) => deletions.deleteAccount(caller.user.id));
  serve(accountRoutes.readDeletion, ({ params }) => deletions.read(params.id));
  serve(accountRoutes.purchase, ({ caller, body }) =>
    accounts.recordPurchase(caller.user.id, body.receipt)
  );
}
