import { householdRoutes } from '@evcek/core';
import type { HouseholdService } from '../service/householdService';
import type { Serve } from './serve';

export function householdController(serve: Serve, households: HouseholdService) {
  serve(householdRoutes.create, ({ caller }) => households.create(caller.user.id));
  serve(householdRoutes.read, ({ caller }) => households.read(caller.user.id));
  serve(householdRoutes.close, ({ caller }) => households.close(caller.user.id));
  serve(householdRoutes.renewInvite, ({ caller }) => households.renewInvite(caller.user.id));
  serve(householdRoutes.join, ({ caller, body, ip }) =>
    households.join(caller.user.id, body.code, ip)
  );
  serve(householdRoutes.leave, ({ caller }) => households.leave(caller.user.id));
  serve(householdRoutes.removeMember, ({ caller, params }) =>
    households.removeMember(caller.user.id, params.id)
  );
}
