import type { Sale, SaleKind } from '@saturhaul/domain';
import type { IconName } from './Icon';

export const KIND_ICONS: Record<SaleKind, IconName> = {
  yard: 'fence',
  garage: 'garage-variant',
  estate: 'sofa-single',
  rummage: 'tshirt-crew',
  tag: 'tag',
  moving: 'truck',
  community: 'account-group',
};

export const iconOfSale = ({ kind, source }: Pick<Sale, 'kind' | 'source'>): IconName =>
  source === 'detected' ? 'radar' : KIND_ICONS[kind];
