import { HoldingFormScreen } from './HoldingFormScreen';
import { NetWorthScreen } from './NetWorthScreen';
import { PropertyFormScreen } from './PropertyFormScreen';
import { PropertyScreen } from './PropertyScreen';
import { SaleFormScreen } from './SaleFormScreen';
import { ValuationFormScreen } from './ValuationFormScreen';

export const portfolioScreens = {
  NetWorth: NetWorthScreen,
  HoldingForm: HoldingFormScreen,
  Property: PropertyScreen,
  PropertyForm: PropertyFormScreen,
  ValuationForm: ValuationFormScreen,
  SaleForm: SaleFormScreen,
};
