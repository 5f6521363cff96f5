import type { ServerContext } from './context';

export function createAssistantService(_context: ServerContext) {
  return {};
}

export type AssistantService = ReturnType<typeof createAssistantService>;
