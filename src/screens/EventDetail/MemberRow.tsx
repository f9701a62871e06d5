import type { CommunityEvent, Sale } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { SaleRow } from '../../components/SaleRow';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { space } from '../../libs/theme';
import { useRemoveMemberMutation } from '../../services/events.service';
import { useUpdateSaleMutation } from '../../services/selling.service';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session/session.slice';

interface Props {
  event: CommunityEvent;
  sale: Sale;
}

/** A member sale, with a remove button for its owner and for the event's organizer. */
export const MemberRow = ({ event, sale }: Props): ReactElement => {
  const { t } = useTranslation();
  const userId = useAppSelector(selectUserId);
  const [updateSale] = useUpdateSaleMutation();
  const [removeMember] = useRemoveMemberMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isOwnSale = sale.ownerId === userId;
  const keyPrefix = isOwnSale ? 'events.leave' : 'events.remove';

  const removeFromEvent = (): Promise<unknown> =>
    isOwnSale
      ? updateSale({ id: sale.id, eventId: null }).unwrap()
      : removeMember({ eventId: event.id, saleId: sale.id }).unwrap();

  return (
    <View style={styles.gutter}>
      <SaleRow
        sale={sale}
        end={
          isOwnSale || event.ownerId === userId ? (
            <IconButton
              icon="minus-circle-outline"
              tone="muted"
              label={t(`${keyPrefix}.label`, { title: sale.title })}
              onPress={() => setIsConfirming(true)}
            />
          ) : undefined
        }
      />
      {isConfirming && (
        <ConfirmSheet
          destructive={!isOwnSale}
          title={t(`${keyPrefix}.title`)}
          text={t(`${keyPrefix}.text`, { title: sale.title })}
          confirmLabel={t(`${keyPrefix}.confirm`)}
          onConfirm={removeFromEvent}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ gutter: { paddingHorizontal: space.lg } });
