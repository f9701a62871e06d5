import { skipToken } from '@reduxjs/toolkit/query';
import { defaultVisibility, getAudience, type OwnSale } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PostingForm } from '../../components/posting/PostingForm';
import { PostingUnavailable } from '../../components/posting/PostingUnavailable';
import { formatAudience } from '../../libs/utils/listing.utils';
import { convertSaleToPosting, createDefaultPosting } from '../../libs/utils/posting.utils';
import { useGetEventPageQuery } from '../../services/events.service';
import { useSaleQuery } from '../../services/sales.service';
import { selectNow } from '../../store/clock/clock.slice';
import { currentTime } from '../../store/clock/clock.thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/search/filters.slice';
import type { ScreenProps } from '../../types/navigation.types';
import type { Posting } from '../../types/posting.types';
import { EventField } from './EventField';
import { KindField } from './KindField';
import { VisibilityField } from './VisibilityField';

export const SaleForm = ({ navigation, route }: ScreenProps<'SaleForm'>): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { source, saleId, eventId } = route.params;
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  const saleQuery = useSaleQuery(saleId ?? skipToken);
  const event = useGetEventPageQuery(eventId ?? skipToken).currentData;
  const title = t(`selling.form.${saleId ? 'edit' : 'new'}.${source}`);

  // The server includes `streetPhotoUrl` only for the sale's owner.
  const sale = saleQuery.currentData;
  const ownSale = sale && 'streetPhotoUrl' in sale ? sale : undefined;
  if (saleId && !ownSale) {
    return <PostingUnavailable title={title} query={saleQuery} />;
  }

  const baseValues: Posting = ownSale
    ? convertSaleToPosting(ownSale)
    : { ...createDefaultPosting(now), kind: 'yard', visibility: defaultVisibility(source) };
  const eventDays = event?.days.filter(day => day.date >= today) ?? [];
  const days = eventDays.length > 0 ? eventDays : baseValues.days;
  const hasVisibilityField = source === 'contributed' || baseValues.visibility !== 'public';

  const getSavedMessage = (savedSale: OwnSale): string => {
    const audience = getAudience(savedSale, dispatch(currentTime()));
    return t('selling.form.saved', { audience: formatAudience(audience) });
  };

  const closeForm = (savedSale: OwnSale): void => {
    if (saleId) {
      navigation.goBack();
    } else {
      navigation.popTo('Tabs', { screen: 'Map', params: { saleId: savedSale.id } });
    }
  };

  return (
    <PostingForm
      title={title}
      type={source}
      editedId={saleId}
      baseValues={baseValues}
      eventValues={eventId ? { eventId, days } : undefined}
      leadingFields={
        <>
          <EventField />
          <KindField />
        </>
      }
      trailingFields={hasVisibilityField && <VisibilityField />}
      getSavedMessage={getSavedMessage}
      onSaved={closeForm}
    />
  );
};
