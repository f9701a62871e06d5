import type { Sale } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import { space } from '../../libs/theme';
import { useGetFeedbackQuery } from '../../services/feedback.service';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session/session.slice';
import { FeedbackActions } from './feedback/FeedbackActions';
import { RatingSummary } from './feedback/RatingSummary';
import { WarningList } from './feedback/WarningList';

export const SaleFeedback = ({ sale }: { sale: Sale }): ReactElement => {
  const { t } = useTranslation();
  const userId = useAppSelector(selectUserId);
  const { currentData: feedback, isFetching, refetch } = useGetFeedbackQuery(sale.id);
  const isOwnSale = userId !== null && sale.ownerId === userId;
  return (
    <Section title={t('community.feedback.title')} gap={space.md}>
      <RatingSummary ratings={feedback ?? sale} />
      <WarningList warnings={feedback?.warnings} isLoading={isFetching} onRetry={refetch} />
      {!isOwnSale && <FeedbackActions sale={sale} ownStars={feedback?.ownStars ?? 0} />}
    </Section>
  );
};
