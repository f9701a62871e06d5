import { MINUTE_MS, type Warning } from '@saturhaul/domain';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ConfirmSheet } from '../../../components/Sheet/ConfirmSheet';
import { radius, space, themedStyles } from '../../../libs/theme';
import { useDeleteWarningMutation } from '../../../services/feedback.service';
import { selectNow } from '../../../store/clock/clock.slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { requireSignIn } from '../../../store/session/session.thunks';
import { ReportOrBlockSheet } from './ReportOrBlockSheet';

export const WarningCard = ({ warning }: { warning: Warning }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const [deleteWarning] = useDeleteWarningMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The server sends `userId` only to the author.
  const isOwnWarning = warning.userId !== null;

  const createdAt = Date.parse(warning.createdAt);
  const age =
    now - createdAt < MINUTE_MS
      ? t('community.warning.justNow')
      : formatDistanceStrict(createdAt, now, { addSuffix: true });

  const closeSheet = (): void => setIsSheetOpen(false);
  const openSheet = async (): Promise<void> => {
    if (await dispatch(requireSignIn())) {
      setIsSheetOpen(true);
    }
  };

  return (
    <View style={styles.card}>
      <View style={styles.content}>
        <Icon name="alert" size={20} tone="accentText" />
        <View style={styles.textColumn}>
          <AppText>{warning.text}</AppText>
          <AppText variant="caption" tone="muted">
            {t(isOwnWarning ? 'community.warning.byYou' : 'community.warning.byOther', { age })}
          </AppText>
        </View>
      </View>
      <IconButton
        icon={isOwnWarning ? 'trash-can-outline' : 'dots-vertical'}
        tone="muted"
        label={t(
          isOwnWarning ? 'community.warning.delete' : 'community.reportOrBlock.open.warning',
        )}
        onPress={openSheet}
      />
      {isSheetOpen && isOwnWarning && (
        <ConfirmSheet
          destructive
          title={t('community.warning.deleteTitle')}
          text={t('community.warning.deleteText')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteWarning(warning.id).unwrap()}
          onClose={closeSheet}
        />
      )}
      {isSheetOpen && !isOwnWarning && (
        <ReportOrBlockSheet post={{ kind: 'warning', id: warning.id }} onClose={closeSheet} />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radius.card,
    backgroundColor: colors.accentTint,
  },
  content: { flex: 1, flexDirection: 'row', gap: space.sm, padding: space.md, paddingRight: 0 },
  textColumn: { flex: 1, gap: 2 },
}));
