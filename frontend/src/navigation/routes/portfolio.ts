import type { Paths } from './paths';

export interface PortfolioParams {
  PropertyForm: { id?: string } | undefined;
}

export const portfolioPaths: Paths<PortfolioParams> = { PropertyForm: 'property/edit' };
