import type { AssetClass, PropertyKind } from '@evcek/core';
import type { IconName } from '../../components/ui/Icon';

export const CLASS_ICONS: Record<AssetClass, IconName> = {
  property: 'home',
  gold: 'diamond',
  fx: 'cash',
  stock: 'trending-up',
  fund: 'layers',
  crypto: 'logo-bitcoin',
  deposit: 'wallet',
  other: 'cube',
};

export const KIND_ICONS: Record<PropertyKind, IconName> = {
  house: 'home',
  plot: 'map',
  field: 'leaf',
  commercial: 'storefront',
  other: 'key',
};
