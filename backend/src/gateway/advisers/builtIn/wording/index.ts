import { en } from './en';
import { tr } from './tr';

export const WORDING = { tr, en };
export type Wording = typeof tr;
