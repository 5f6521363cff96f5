import type { Paths } from './paths';

export interface HouseholdParams {
  Household: undefined;
  ShareBooks: undefined;
  Unsent: undefined;
}

export const householdPaths: Paths<HouseholdParams> = {
  Household: 'household',
  ShareBooks: 'household/share',
  Unsent: 'unsent',
};
