import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { LayerSheet } from './LayerSheet';

export const LayerButton = (): ReactElement => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="layers-outline"
        look="floating"
        label={t('layers.title')}
        onPress={() => setOpen(true)}
      />
      {open && <LayerSheet onClose={() => setOpen(false)} />}
    </>
  );
};
