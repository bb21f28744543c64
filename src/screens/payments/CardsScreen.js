import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  ListGroup,
  QueryPlaceholder,
  StackScreen,
} from '../../components';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { useCards, useDeleteCard } from '../../hooks/useCards';
import { useIsOnline } from '../../hooks/useConnectivity';
import { formatCardLabel } from '../../utils/cards';
import CardRow from './CardRow';
import Footnote from './Footnote';

export default function CardsScreen({ navigation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: cards, error, refetch } = useCards();
  const title = t('settings.cards');
  const openForm = () => navigation.navigate('CardForm');

  if (!cards) {
    return (
      <StackScreen title={title}>
        <QueryPlaceholder error={error} onRetry={refetch} rowCount={2} />
      </StackScreen>
    );
  }
  if (cards.length === 0) {
    return (
      <StackScreen title={title}>
        <EmptyState
          icon="card-outline"
          title={t('payments.cards.emptyTitle')}
          message={t('payments.cards.emptyMessage')}
          actionLabel={t('payments.cards.add')}
          onAction={openForm}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={title}
      footer={<Button title={t('payments.cards.add')} icon="add" onPress={openForm} />}
    >
      {!isOnline && <Banner tone="offline" message={t('payments.cards.offline')} />}
      <ListGroup>
        {cards.map((card) => (
          <RemovableCardRow key={card.id} card={card} />
        ))}
      </ListGroup>
      <Footnote icon="lock-closed-outline">{t('payments.cards.privacy')}</Footnote>
    </StackScreen>
  );
}

function RemovableCardRow({ card }) {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const showToast = useToast();
  const deletion = useDeleteCard();
  const label = formatCardLabel(card.brand, card.lastFour);

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      title: t('payments.cards.removeTitle', { card: label }),
      message: t('payments.cards.removeMessage'),
      confirmLabel: t('payments.cards.remove'),
      destructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(card.id, {
        onError: ({ message }) => showToast({ message, tone: 'danger' }),
      });
    }
  }

  return (
    <CardRow
      card={card}
      loading={deletion.isPending}
      right={
        !deletion.isPending && (
          <IconButton
            icon="trash-outline"
            variant="plain"
            color="textSecondary"
            label={t('payments.cards.removeLabel', { card: label })}
            onPress={confirmRemoval}
          />
        )
      }
    />
  );
}
