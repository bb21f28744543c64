import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';

/** The one notice that matters most about `space`, if any. */
export default function SpaceNotice({ space, isStale }) {
  const { t } = useTranslation();
  if (isStale) {
    return <Banner tone="offline" message={t('spaces.detail.stale')} />;
  }
  if (space.reportedOccupied) {
    return <Banner tone="warning" message={t('spaces.detail.reported')} />;
  }
  if (space.isEnRoute) {
    return <Banner icon="navigate-outline" message={t('spaces.detail.enRoute')} />;
  }
  return null;
}
