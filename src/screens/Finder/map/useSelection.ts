import type { Sale } from '@saturhaul/domain';
import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../../store/hooks';
import { selectSalesOnMap } from '../../../store/search/results.selectors';

export interface Selection {
  /** The sale on the preview card. */
  sale: Sale | undefined;
  /** The sales that share its spot, which the card pages through. */
  group: Sale[];
  select(saleId: string | null, groupIds?: string[]): void;
}

export const useSelection = (): Selection => {
  const [chosen, setChosen] = useState<{ saleId: string | null; groupIds: string[] }>({
    saleId: null,
    groupIds: [],
  });
  const group = useAppSelector(
    state => chosen.groupIds.flatMap(id => selectSalesOnMap(state).get(id) ?? []),
    shallowEqual,
  );
  const select = useCallback<Selection['select']>(
    (saleId, groupIds) => setChosen(before => ({ saleId, groupIds: groupIds ?? before.groupIds })),
    [],
  );
  return { sale: group.find(sale => sale.id === chosen.saleId), group, select };
};
