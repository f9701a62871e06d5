import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch } from '../../store/hooks';
import { showNotice } from '../../store/notice.thunks';

/** Opens an address, or a path of the website, outside the app. */
export const useOpenLink = (): ((link: string) => Promise<void>) => {
  const { t } = useTranslation();
  const { links, http } = useDevice();
  const dispatch = useAppDispatch();
  return link =>
    links
      .open(link.startsWith('/') ? http.baseURL + link : link)
      .catch(() => dispatch(showNotice(t('common.linkFailed'))));
};
