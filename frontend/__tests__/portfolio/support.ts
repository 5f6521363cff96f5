import type { Phone } from '@evcek/dev/phone/nodePhone';

export const valued = (date: string, lira: number) => ({ date, valueMinor: lira * 100 });

export const flat = (...valuations: ReturnType<typeof valued>[]) =>
  ({ id: 'flat', assetClass: 'property', name: 'Daire', kind: 'house', valuations }) as const;

export const money = (symbol: string, quantity: string) =>
  ({ id: symbol, assetClass: 'fx', symbol, quantity }) as const;

export const totalOf = async (phone: Phone) =>
  Number((await phone.portfolio.netWorth()).totalMinor) / 100;
