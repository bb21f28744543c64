import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { useDialog } from '../../context/DialogContext';
import { useSession } from '../../context/SessionContext';
import { usePendingMutationCount } from '../../hooks/usePendingMutationCount';
import { useOpenStays } from '../../hooks/useStays';

export default function SignOutRow() {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { signOut } = useSession();
  const pendingCount = usePendingMutationCount();
  const { stays } = useOpenStays();

  function getWarning() {
    if (pendingCount > 0) {
      return t('settings.signOut.unsynced', { count: pendingCount });
    }
    return t(stays.length > 0 ? 'settings.signOut.parked' : 'settings.signOut.message');
  }

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      icon: 'log-out-outline',
      title: t('settings.signOut.title'),
      message: getWarning(),
      confirmLabel: t(
        pendingCount > 0 ? 'settings.signOut.confirmUnsynced' : 'settings.signOut.confirm',
      ),
      destructive: pendingCount > 0,
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <ListRow
      icon="log-out-outline"
      title={t('settings.signOut.action')}
      chevron={false}
      onPress={confirmSignOut}
    />
  );
}
