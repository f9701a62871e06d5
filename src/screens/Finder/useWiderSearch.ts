import { addDaysTo, FREE_LIMITS } from '@saturhaul/domain';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  filtersChanged,
  selectBrowsedDate,
  selectKeyword,
  selectRadiusMi,
  selectToday,
} from '../../store/search/filters.slice';
import { searchOn, searchWithin } from '../../store/search/filters.thunks';

/** The likeliest way out of an empty search. */
export const useWiderSearch = (): { label: string; onPress(): void } | undefined => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const keyword = useAppSelector(selectKeyword);
  const radiusMi = useAppSelector(selectRadiusMi);
  const today = useAppSelector(selectToday);
  const date = useAppSelector(selectBrowsedDate);
  if (keyword) {
    return {
      label: t('finding.filters.clearKeyword'),
      onPress: () => dispatch(filtersChanged({ typedKeyword: '' })),
    };
  }
  if (radiusMi < FREE_LIMITS.radiusMi) {
    return {
      label: t('finding.widen', { miles: FREE_LIMITS.radiusMi }),
      onPress: () => dispatch(searchWithin(FREE_LIMITS.radiusMi)),
    };
  }
  return date === today
    ? { label: t('finding.tryTomorrow'), onPress: () => dispatch(searchOn(addDaysTo(today, 1))) }
    : undefined;
};
