import { useEffect, useState } from 'react';
import type { PurchaseError, PurchaseResult } from '../../../application/handlers/purchaseHandlers';
import { useActions, useServices } from '../../../context/AppContext';
import { useBusyAction } from '../../../hooks/useBusyAction';

type PriceState = { status: 'loading' } | { status: 'ready'; text: string } | { status: 'failed' };

export type CheckoutFailure = PurchaseError | 'priceUnavailable';

export interface Checkout {
  price: PriceState;
  failure: CheckoutFailure | undefined;
  isPaying: boolean;
  isRestoring: boolean;
  reloadPrice: () => void;
  pay: () => void;
  restore: () => void;
}

export const useCheckout = (): Checkout => {
  const { getPlusPrice, buyPlus, restorePlus } = useActions();
  const { haptics } = useServices();
  const [price, setPrice] = useState<PriceState>({ status: 'loading' });
  const [failure, setFailure] = useState<CheckoutFailure>();
  const isLoadingPrice = price.status === 'loading';

  useEffect(() => {
    if (!isLoadingPrice) return;
    void getPlusPrice().then((result) => {
      setPrice(result.ok ? { status: 'ready', text: result.value } : { status: 'failed' });
      if (!result.ok) setFailure(result.error === 'offline' ? 'offline' : 'priceUnavailable');
    });
  }, [getPlusPrice, isLoadingPrice]);

  const runPurchase = async (operation: () => Promise<PurchaseResult>): Promise<void> => {
    setFailure(undefined);
    const result = await operation();
    if (result.ok) haptics.play('success');
    else setFailure(result.error);
  };
  const [pay, isPaying] = useBusyAction(() => runPurchase(buyPlus));
  const [restore, isRestoring] = useBusyAction(() => runPurchase(restorePlus));

  const reloadPrice = (): void => {
    setFailure(undefined);
    setPrice({ status: 'loading' });
  };
  return { price, failure, isPaying, isRestoring, reloadPrice, pay, restore };
};
