import { BILL_TABLES } from '../../services/bills/billQueries';
import { useToday } from '../useDates';
import { useLive } from '../useLive';

/** The user's own and those shared with them, by name. */
export const useProperties = () =>
  useLive(['properties'], ['holding'], ({ properties }) => properties.list());

/** Gives nothing for a property that this phone cannot see. */
export function usePropertyName() {
  const { data } = useProperties();
  return (id?: string | null) => data?.find(property => property.id === id)?.name;
}

export const usePriceIndex = () =>
  useLive(['priceIndex'], ['facts'], ({ priceIndex }) => priceIndex.read());

export function usePropertyBooks(id = '') {
  const today = useToday();
  return useLive(['propertyBooks', id, today], BILL_TABLES, ({ properties }) =>
    properties.books(id, today)
  );
}

export function useYields() {
  const today = useToday();
  return useLive(['yields', today], ['holding', 'transaction'], ({ properties }) =>
    properties.yields(today)
  );
}
