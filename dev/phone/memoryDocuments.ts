import type { Documents } from '@evcek/frontend/src/services/device/documents.types';

export const createMemoryDocuments = (): Documents => ({});
