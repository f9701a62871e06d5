import type { OwnSale, Point } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { PillButton } from '../../components/PillButton';
import { PinPicker } from '../../components/PinPicker/PinPicker';
import { useAttempt } from '../../libs/hooks/useAttempt';
import { space, themedStyles } from '../../libs/theme';
import { useUpdateSaleMutation } from '../../services/selling.service';

interface Props {
  draft: OwnSale;
  /** Includes `draft`. */
  remainingCount: number;
  onPinned(): void;
  onSkip(): void;
}

export const DraftStep = ({ draft, remainingCount, onPinned, onSkip }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [updateSale] = useUpdateSaleMutation();
  const { attempt, busy, problem } = useAttempt();
  const [pin, setPin] = useState<Point | null>(null);
  const [hasPinError, setHasPinError] = useState(false);

  const savePin = async (): Promise<void> => {
    if (!pin) {
      setHasPinError(true);
    } else if (await attempt(() => updateSale({ id: draft.id, ...pin }).unwrap())) {
      onPinned();
    }
  };

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <View>
          <AppText variant="title" role="heading">
            {draft.address}
          </AppText>
          <AppText variant="detail" tone="muted" numberOfLines={1}>
            {t('selling.needsPin.progress', { count: remainingCount, title: draft.title })}
          </AppText>
        </View>
        {problem !== undefined && (
          <Banner look="error" icon="alert-circle-outline" text={problem} />
        )}
        <PinPicker
          address={draft.address}
          pin={pin}
          kind={draft.kind}
          hasError={hasPinError}
          onChange={setPin}
        />
      </ScrollView>
      <View style={styles.buttons}>
        <PillButton
          kind="outline"
          label={t('selling.needsPin.skip')}
          disabled={busy}
          onPress={onSkip}
        />
        <PillButton
          label={t('selling.needsPin.save')}
          busy={busy}
          onPress={savePin}
          style={styles.saveButton}
        />
      </View>
    </>
  );
};

const useStyles = themedStyles(colors => ({
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
  buttons: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  saveButton: { flex: 1 },
}));
