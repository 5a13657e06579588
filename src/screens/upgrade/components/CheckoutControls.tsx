import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import type { IconName } from '../../../components/common/Icon';
import { Notice } from '../../../components/common/Notice';
import { useCheckout, type CheckoutFailure } from '../hooks/useCheckout';

const FAILURE_ICONS: Record<CheckoutFailure, IconName> = {
  cancelled: 'close-circle-outline',
  offline: 'cloud-offline-outline',
  refused: 'alert-circle-outline',
  pending: 'hourglass-outline',
  notFound: 'search-outline',
  purchaseNotSaved: 'warning-outline',
  priceUnavailable: 'alert-circle-outline',
};

export const CheckoutControls = (): ReactNode => {
  const { t } = useTranslation();
  const { price, failure, isPaying, isRestoring, reloadPrice, pay, restore } = useCheckout();
  const isPaid = failure === 'purchaseNotSaved';
  return (
    <>
      {failure && (
        <Notice
          icon={FAILURE_ICONS[failure]}
          title={t(`upgrade.failures.${failure}.title`)}
          body={t(`upgrade.failures.${failure}.body`)}
          isAnnounced
        />
      )}
      {price.status === 'ready' && !isPaid && (
        <Button
          label={isPaying ? t('upgrade.paying') : t('upgrade.pay', { price: price.text })}
          isBusy={isPaying}
          isDisabled={isRestoring}
          onPress={pay}
        />
      )}
      {price.status !== 'ready' && (
        <Button
          label={t(price.status === 'loading' ? 'upgrade.loadingPrice' : 'common.retry')}
          isBusy={price.status === 'loading'}
          onPress={reloadPrice}
        />
      )}
      <Button
        label={t(isRestoring ? 'upgrade.restoring' : 'upgrade.restore')}
        variant={isPaid ? 'primary' : 'plain'}
        isBusy={isRestoring}
        isDisabled={isPaying}
        onPress={restore}
      />
    </>
  );
};
