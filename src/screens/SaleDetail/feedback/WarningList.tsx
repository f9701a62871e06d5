import type { Warning } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { PillButton } from '../../../components/PillButton';
import { WarningCard } from './WarningCard';

const COLLAPSED_WARNING_COUNT = 3;

interface Props {
  /** Undefined until a request has succeeded. */
  warnings: Warning[] | undefined;
  isLoading: boolean;
  onRetry(): void;
}

export const WarningList = ({ warnings, isLoading, onRetry }: Props): ReactElement => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (!warnings) {
    return isLoading ? (
      <AppText variant="detail" tone="muted">
        {t('community.feedback.loading')}
      </AppText>
    ) : (
      <Banner
        icon="cloud-off-outline"
        text={t('community.feedback.failed')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }

  const visibleWarnings = isExpanded ? warnings : warnings.slice(0, COLLAPSED_WARNING_COUNT);
  return (
    <>
      {visibleWarnings.map(warning => (
        <WarningCard key={warning.id} warning={warning} />
      ))}
      {visibleWarnings.length < warnings.length && (
        <PillButton
          kind="text"
          size="compact"
          label={t('community.feedback.showAll', { count: warnings.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
};
