import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/Sheet/ConfirmSheet';
import { Sheet } from '../../../components/Sheet/Sheet';
import { WarningForm } from './WarningForm';

interface Props {
  saleId: string;
  onClose(): void;
}

export const WarnSheet = ({ saleId, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const [draftText, setDraftText] = useState('');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const requestClose = (): void => {
    if (draftText.trim() === '') {
      onClose();
    } else {
      setIsConfirmingDiscard(true);
    }
  };

  // A swiped sheet is already off screen, so the form unmounts here and remounts from `draftText`.
  if (isConfirmingDiscard) {
    return (
      <ConfirmSheet
        destructive
        title={t('community.warn.discardTitle')}
        text={t('community.warn.discardText')}
        confirmLabel={t('community.warn.discard')}
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <Sheet title={t('community.warn.title')} onClose={requestClose}>
      <WarningForm
        saleId={saleId}
        initialText={draftText}
        onTextChange={setDraftText}
        onPosted={onClose}
      />
    </Sheet>
  );
};
