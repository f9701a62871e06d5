import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch } from '../../store/hooks';
import { showNotice } from '../../store/notice.thunks';

/** Opens the share sheet with a path of the website, such as `/s/<id>`. */
export const useShareLink = (): ((message: string, path: string) => Promise<void>) => {
  const { t } = useTranslation();
  const device = useDevice();
  const dispatch = useAppDispatch();
  return (message, path) =>
    device
      .share({ message, url: device.http.baseURL + path })
      .catch(() => dispatch(showNotice(t('common.shareFailed'))));
};
