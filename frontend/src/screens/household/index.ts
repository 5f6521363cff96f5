import { HouseholdScreen } from './HouseholdScreen';
import { ShareBooksScreen } from './ShareBooksScreen';
import { UnsentScreen } from './UnsentScreen';

export const householdScreens = {
  Household: HouseholdScreen,
  ShareBooks: ShareBooksScreen,
  Unsent: UnsentScreen,
};
