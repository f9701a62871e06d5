import { useEffect, useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { useAppSelector } from '../../store/hooks';
import { selectOnline } from '../../store/phone/phone.slice';

export interface StorePrice {
  /** Undefined while the store is being asked, and null when it gave none. */
  price: string | null | undefined;
  askAgain(): void;
}

export const useStorePrice = (): StorePrice => {
  const { billing } = useDevice();
  const online = useAppSelector(selectOnline);
  const [price, setPrice] = useState<StorePrice['price']>(billing ? undefined : null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let wanted = true;
    void billing
      ?.status()
      .catch(() => null)
      .then(status => wanted && setPrice(known => status?.price ?? known ?? null));
    return () => {
      wanted = false;
    };
  }, [billing, online, attempt]);

  return {
    price,
    askAgain: () => {
      setPrice(undefined);
      setAttempt(attempt + 1);
    },
  };
};
