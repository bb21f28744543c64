import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, ListRow, QueryPlaceholder, StackScreen } from '../../components';
import DayGroupedList from '../../components/DayGroupedList';
import { useStayHistory } from '../../hooks/useStayHistory';
import { getStayLabel } from '../../utils/stays';
import { formatClockTime, formatDuration, MINUTE_MS } from '../../utils/time';
import { useStayCommands } from './useStayCommands';

export default function StayHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const history = useStayHistory();
  const { deleteStay } = useStayCommands();
  const title = t('stays.history.title');

  if (history.stays.length > 0) {
    return (
      <StackScreen title={title} scroll={false}>
        <DayGroupedList
          items={history.stays}
          getTime={({ startAt }) => startAt}
          renderRow={(stay) => <HistoryRow stay={stay} onDelete={() => deleteStay(stay)} />}
          paging={history}
          offlineMessage={t('stays.history.offline')}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={title}>
      {history.isLoading || history.error ? (
        <QueryPlaceholder error={history.error} onRetry={history.refetch} rowCount={6} />
      ) : (
        <EmptyState
          icon="time-outline"
          title={t('stays.history.emptyTitle')}
          message={t('stays.history.emptyMessage')}
          actionLabel={t('stays.backToMap')}
          onAction={() => navigation.popTo('Tabs', { screen: 'Map' })}
        />
      )}
    </StackScreen>
  );
}

function HistoryRow({ stay, onDelete }) {
  const { t } = useTranslation();
  const minutes = (Date.parse(stay.endedAt) - Date.parse(stay.startAt)) / MINUTE_MS;
  const startClockTime = formatClockTime(stay.startAt);
  const details = [stay.car?.nickname, startClockTime, formatDuration(Math.max(1, minutes))];
  return (
    <ListRow
      icon="location-outline"
      title={getStayLabel(stay, t)}
      subtitle={details.filter(Boolean).join(' · ')}
      right={
        <IconButton
          icon="trash-outline"
          variant="plain"
          color="textSecondary"
          label={t('stays.history.delete', { time: startClockTime })}
          onPress={onDelete}
        />
      }
    />
  );
}
