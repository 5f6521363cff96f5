import type { AssistantService } from '../service/assistantService';
import type { Serve } from './serve';

export function assistantController(_serve: Serve, _assistant: AssistantService) {}
