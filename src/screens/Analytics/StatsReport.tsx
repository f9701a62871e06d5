import type { ListingStat } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Figures } from '../../components/Figures';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/states/EmptyState';
import { formatDate } from '../../libs/utils/format.utils';
import { ViewsChart } from './ViewsChart';

const METRICS = ['views', 'stars', 'directions'] as const;

export const StatsReport = ({ stats }: { stats: readonly ListingStat[] }): ReactElement => {
  const { t } = useTranslation();
  const activeDays = stats.filter(day => METRICS.some(metric => day[metric] > 0)).reverse();
  if (activeDays.length === 0) {
    return (
      <EmptyState
        icon="chart-bar"
        title={t('selling.analytics.empty')}
        hint={t('selling.analytics.emptyHint')}
      />
    );
  }
  return (
    <>
      <Figures
        figures={METRICS.map(metric => ({
          value: t('selling.analytics.total', {
            total: stats.reduce((sum, day) => sum + day[metric], 0),
          }),
          caption: t(`selling.analytics.captions.${metric}`),
        }))}
      />
      <Section title={t('selling.analytics.perDay')}>
        <ViewsChart stats={stats} />
      </Section>
      <Section title={t('selling.analytics.byDay')}>
        {activeDays.map(day => (
          <Row
            key={day.date}
            label={formatDate(day.date)}
            hint={METRICS.map(metric =>
              t(`selling.analytics.${metric}`, { count: day[metric] }),
            ).join(' · ')}
          />
        ))}
      </Section>
      <AppText variant="caption" tone="muted">
        {t('selling.analytics.method')}
      </AppText>
    </>
  );
};
