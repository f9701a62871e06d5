import { isPremiumAt } from '@saturhaul/domain';
import { useTranslation } from 'react-i18next';
import { selectNow } from '../../store/clock/clock.slice';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium, selectUser } from '../../store/session/session.slice';
import { formatFullDate } from '../utils/format.utils';

export const usePlanSummary = (): { name: string; detail: string } => {
  const { t } = useTranslation();
  const premium = useAppSelector(selectIsPremium);
  const premiumUntil = useAppSelector(selectUser)?.premiumUntil ?? null;
  const stillRuns = useAppSelector(state => isPremiumAt(premiumUntil, selectNow(state)));
  const date = premiumUntil && formatFullDate(premiumUntil);
  if (premium) {
    return { name: t('premium.name'), detail: t('premium.settings.until', { date }) };
  }
  return {
    name: t('premium.settings.free'),
    detail:
      date && !stillRuns ? t('premium.settings.ended', { date }) : t('premium.settings.freeHint'),
  };
};
