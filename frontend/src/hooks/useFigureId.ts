import { useIsFocused } from '@react-navigation/native';

/** The `testID` of a key figure. Several screens show each one, and only the front one names it. */
export const useFigureId = (id: 'remaining' | 'month-estimate' | 'net-worth') =>
  useIsFocused() ? id : undefined;
