import type { Day } from '@evcek/core';
import type { Paths } from './paths';

export interface PortfolioParams {
  NetWorth: undefined;
  HoldingForm: { id?: string } | undefined;
  Property: { id: string } | undefined;
  PropertyForm: { id?: string } | undefined;
  /** `date` names the valuation to correct. */
  ValuationForm: { id: string; date?: Day } | undefined;
  SaleForm: { id: string } | undefined;
}

export const portfolioPaths: Paths<PortfolioParams> = {
  NetWorth: 'net-worth',
  HoldingForm: 'holding',
  Property: 'property',
  PropertyForm: 'property/edit',
  ValuationForm: 'property/valuation',
  SaleForm: 'property/sale',
};
