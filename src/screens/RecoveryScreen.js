import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, StackScreen } from '../components';

/** Replaces the app after a render error. Restarting mounts it again from the phone's storage. */
export default function RecoveryScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <StackScreen hideBack>
      <EmptyState
        icon="construct-outline"
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
        actionLabel={t('common.recovery.action')}
        onAction={resetErrorBoundary}
      />
    </StackScreen>
  );
}
