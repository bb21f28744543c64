import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ListGroup,
  ListRow,
  SectionLabel,
  StackScreen,
  Text,
} from '../../components';
import { useDialog } from '../../context/DialogContext';
import { useSession } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useConnectivity';
import ExportRow from './ExportRow';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { deleteAccount } = useSession();
  const { email, creditBalance } = useAccount();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const deletion = useMutation({
    mutationFn: () => deleteAccount(),
    onSuccess: () => showToast({ message: t('settings.deleteAccount.done') }),
  });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      title: t('settings.deleteAccount.confirmTitle'),
      message: t('settings.deleteAccount.confirmMessage', { email }),
      confirmLabel: t('settings.deleteAccount.confirm'),
      destructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return (
    <StackScreen
      title={t('settings.deleteAccount.title')}
      footer={
        <>
          {!isOnline && <Banner tone="offline" message={t('settings.deleteAccount.offline')} />}
          {isOnline && deletion.isError && (
            <Banner tone="danger" message={deletion.error.message} />
          )}
          <Button
            title={t('settings.deleteAccount.action')}
            variant="danger"
            disabled={!isOnline}
            loading={deletion.isPending}
            onPress={() => {
              confirmDeletion();
            }}
          />
        </>
      }
    >
      <SectionLabel>{t('settings.deleteAccount.lossTitle')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="car-outline"
          tone="danger"
          title={t('settings.deleteAccount.parking')}
          subtitle={t('settings.deleteAccount.parkingDetail')}
        />
        <ListRow
          icon="sparkles-outline"
          tone="danger"
          title={t('common.credits', { count: creditBalance })}
          subtitle={t('settings.deleteAccount.creditsDetail')}
        />
        <ListRow
          icon="card-outline"
          tone="danger"
          title={t('settings.deleteAccount.payments')}
          subtitle={t('settings.deleteAccount.paymentsDetail')}
        />
      </ListGroup>
      <Text variant="caption">{t('settings.deleteAccount.retained')}</Text>
      <SectionLabel>{t('settings.deleteAccount.beforeTitle')}</SectionLabel>
      <ListGroup>
        <ExportRow />
      </ListGroup>
    </StackScreen>
  );
}
