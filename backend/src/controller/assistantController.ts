import { assistantRoutes } from '@evcek/core';
import type { AssistantService } from '../service/assistantService';
import type { Serve } from './serve';

export function assistantController(serve: Serve, assistant: AssistantService) {
  serve(assistantRoutes.ask, ({ caller, body }) => assistant.answer(caller.user, body));
}
