import type { Sale } from '@saturhaul/domain';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { showNotice } from '../../store/notice.thunks';
import { selectIsStarred, setStarred } from '../../store/plan';
import { selectBrowsedDate } from '../../store/search/filters.slice';
import { formatDate } from '../utils/format.utils';
import { useSaleDay } from './useSaleDay';

interface Star {
  starred: boolean;
  label: string;
  toggle(): Promise<void>;
}

export const useStar = (sale: Sale, routeDate?: string): Star => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const browsedDate = useAppSelector(selectBrowsedDate);
  const { date } = useSaleDay(sale, routeDate);
  const starred = useAppSelector(state => selectIsStarred(state, sale.id, date));
  return {
    starred,
    label: t(starred ? 'finding.unstar' : 'finding.star', { title: sale.title }),
    toggle: async () => {
      const landed = await dispatch(setStarred(sale, date, !starred));
      if (landed && !starred && date !== browsedDate) {
        dispatch(showNotice(t('finding.detail.added', { day: formatDate(date) })));
      }
    },
  };
};
