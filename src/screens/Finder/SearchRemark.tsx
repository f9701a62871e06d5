import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, type BannerProps } from '../../components/Banner';
import { useAppSelector } from '../../store/hooks';
import type { SearchProgress } from './useSaleSearch';

interface Props extends Pick<BannerProps, 'look' | 'style'> {
  search: SearchProgress;
}

/** Says why the sales on screen may not be all that there are. */
export const SearchRemark = ({
  search: { status, failure, retry },
  ...banner
}: Props): ReactNode => {
  const { t } = useTranslation();
  const { sales, truncated } = useAppSelector(state => state.results.last);
  const action = { label: t('common.retry'), onPress: retry };
  if (status === 'offline') {
    return (
      <Banner {...banner} icon="cloud-off-outline" text={t('finding.offline')} action={action} />
    );
  }
  if (failure) {
    return (
      <Banner
        {...banner}
        icon="alert-circle-outline"
        title={t('finding.failed')}
        text={failure.message}
        action={action}
      />
    );
  }
  return (
    status === 'loaded' &&
    truncated && (
      <Banner
        {...banner}
        icon="information-outline"
        text={t('finding.capped', { count: sales.length })}
      />
    )
  );
};
