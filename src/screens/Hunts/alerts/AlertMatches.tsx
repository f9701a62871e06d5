import type { AlertList } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { SaleRow } from '../../../components/SaleRow';
import { Section } from '../../../components/Section';

type Props = Pick<AlertList, 'matches' | 'truncated'>;

export const AlertMatches = ({ matches, truncated }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Section title={t('community.alerts.matches')}>
      {matches.map(sale => (
        <SaleRow key={sale.id} sale={sale} />
      ))}
      {matches.length === 0 && <AppText tone="muted">{t('community.alerts.noMatches')}</AppText>}
      {truncated && (
        <AppText tone="muted">{t('community.alerts.truncated', { count: matches.length })}</AppText>
      )}
    </Section>
  );
};
