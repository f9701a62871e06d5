import { kindColor, type Sale } from '@saturhaul/domain';
import type { RootState } from '../../types/store.types';

export const selectMarkerColor = (_state: RootState, sale: Sale): number => kindColor(sale.kind);
