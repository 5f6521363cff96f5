import type { Format } from '@evcek/core/src/rules/import';
import { z } from 'zod';
import { defineFact } from '../database/facts';

/** How the user has said that each layout is read. */
export const layoutCorrections = defineFact(
  'importLayouts',
  z.record(z.string(), z.custom<Partial<Format>>()),
  {}
);

/** The card that each number's last four digits belong to. */
export const cardsByDigits = defineFact('importCards', z.record(z.string(), z.string()), {});
