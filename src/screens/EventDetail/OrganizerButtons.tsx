import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { useDeleteEventMutation } from '../../services/events.service';

export const OrganizerButtons = ({ eventId }: { eventId: string }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deleteEvent] = useDeleteEventMutation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const deleteEventAndGoBack = async (): Promise<void> => {
    await deleteEvent(eventId).unwrap();
    navigation.goBack();
  };

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('events.edit')}
        onPress={() => navigation.navigate('EventForm', { eventId })}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('events.delete.label')}
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <ConfirmSheet
          destructive
          title={t('events.delete.title')}
          text={t('events.delete.text')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteEventAndGoBack}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
};
