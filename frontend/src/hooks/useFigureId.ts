import { useIsFocused } from '@react-navigation/native';

type FigureId =
  | 'remaining'
  | 'month-estimate'
  | 'at-hand'
  | 'daily-allowance'
  | 'net-worth'
  | 'net-yield'
  | 'real-gain';

/** The `testID` of a key figure. Several screens show each one, and only the front one names it. */
export const useFigureId = (id: FigureId) => (useIsFocused() ? id : undefined);
