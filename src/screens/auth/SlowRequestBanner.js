import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';

const SLOW_REQUEST_THRESHOLD_MS = 10_000;

/** Mount it while a request is pending: it offers a retry once the request counts as slow. */
export default function SlowRequestBanner({ onRetry }) {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isSlow) {
      const timeoutId = setTimeout(() => setIsSlow(true), SLOW_REQUEST_THRESHOLD_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [isSlow]);

  function retryRequest() {
    setIsSlow(false);
    onRetry();
  }

  return (
    isSlow && (
      <Banner
        tone="warning"
        icon="time-outline"
        message={t('auth.slow')}
        actionLabel={t('common.retry')}
        onAction={retryRequest}
      />
    )
  );
}
