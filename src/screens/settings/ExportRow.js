import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/ApiError';
import { ListRow } from '../../components';
import { useToast } from '../../context/ToastContext';
import { useExportAccount } from '../../hooks/useAccount';

export default function ExportRow() {
  const { t } = useTranslation();
  const accountExport = useExportAccount();
  const showToast = useToast();

  function showError(error) {
    showToast({
      message: error instanceof ApiError ? error.message : t('common.errorMessage'),
      tone: 'danger',
    });
  }

  return (
    <ListRow
      icon="download-outline"
      title={t('settings.export.title')}
      subtitle={t('settings.export.subtitle')}
      loading={accountExport.isPending}
      onPress={() => accountExport.mutate(undefined, { onError: showError })}
    />
  );
}
