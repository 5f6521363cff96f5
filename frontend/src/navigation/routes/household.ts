import type { Paths } from './paths';

export interface HouseholdParams {
  Household: undefined;
}

export const householdPaths: Paths<HouseholdParams> = { Household: 'household' };
