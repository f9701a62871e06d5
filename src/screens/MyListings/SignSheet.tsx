import { type OwnSale, signPage } from '@saturhaul/domain';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type { Svg } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { PillButton } from '../../components/PillButton';
import { Sheet } from '../../components/Sheet/Sheet';
import { useDevice } from '../../device/DeviceContext';
import { useAttempt } from '../../libs/hooks/useAttempt';
import { palettes, radius, space } from '../../libs/theme';
import { formatDate, formatHours, formatKind } from '../../libs/utils/format.utils';

interface Props {
  sale: OwnSale;
  onClose(): void;
}

/** The QR code is rendered on screen because `toDataURL` on Android needs a view that has been drawn. */
export const SignSheet = ({ sale, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const device = useDevice();
  const qrCodeRef = useRef<Svg>(null);
  const { attempt, busy, problem } = useAttempt();

  const printSign = async (): Promise<void> => {
    const base64Png = await new Promise<string>(resolve => qrCodeRef.current?.toDataURL(resolve));
    const words = {
      headline: formatKind(sale),
      invitation: t('selling.sign.invitation'),
      moreDays: t('selling.sign.moreDays'),
      formatDate,
      formatHours,
    };
    await device.print({
      name: t('selling.sign.name', { title: sale.title }),
      html: signPage({ sale, words, qrPicture: `data:image/png;base64,${base64Png}` }),
    });
    onClose();
  };

  return (
    <Sheet title={t('selling.sign.title')} onClose={onClose}>
      <View accessible role="img" aria-label={t('selling.sign.code')} style={styles.quietZone}>
        <QRCode
          value={`${device.http.baseURL}/s/${sale.id}`}
          size={228}
          getRef={(svg: Svg | null) => {
            qrCodeRef.current = svg;
          }}
        />
      </View>
      <AppText tone="muted" centered>
        {t('selling.sign.hint')}
      </AppText>
      {problem !== undefined && (
        <Banner look="error" icon="alert-circle-outline" text={t('selling.sign.failed')} />
      )}
      <PillButton
        icon="printer-outline"
        label={t('selling.sign.print')}
        busy={busy}
        onPress={() => attempt(printSign)}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    padding: space.xxl,
    borderRadius: radius.card,
    backgroundColor: palettes.light.page,
  },
});
