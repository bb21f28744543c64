import { useTranslation } from 'react-i18next';

import Banner from './Banner';
import SkeletonList from './SkeletonList';

/** The loading or failure of a list's next page. `paging` is the result of `usePagedQuery`. */
export default function NextPageStatus({ paging, rowHeight }) {
  const { t } = useTranslation();
  const { isFetchingNextPage, nextPageError, fetchNextPage } = paging;
  if (isFetchingNextPage) {
    return <SkeletonList rowCount={1} rowHeight={rowHeight} />;
  }
  return (
    nextPageError && (
      <Banner
        tone="danger"
        message={nextPageError.message}
        actionLabel={t('common.retry')}
        onAction={fetchNextPage}
      />
    )
  );
}
