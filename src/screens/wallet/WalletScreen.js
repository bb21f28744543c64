import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, SectionLabel, StatStrip, TabScreen, Text } from '../../components';
import DayGroupedItem from '../../components/DayGroupedItem';
import PagedTabList from '../../components/PagedTabList';
import { useCreditEntries } from '../../hooks/useCreditEntries';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { MINUTE_MS } from '../../utils/time';
import BalanceCard from './BalanceCard';
import CreditEntryRow from './CreditEntryRow';
import InvitationCard from './InvitationCard';

const REWARD_BY_REASON = { share: 1, taken_bonus: 2, invite: 5 };

export default function WalletScreen({ navigation }) {
  const { t } = useTranslation();
  const entries = useCreditEntries();
  const now = useNow(MINUTE_MS);

  return (
    <TabScreen title={t('common.tabs.Wallet')} scroll={false}>
      <PagedTabList
        list={entries}
        renderItem={({ item, index }) => (
          <DayGroupedItem
            items={entries.items}
            index={index}
            getTime={({ createdAt }) => createdAt}
            now={now}
          >
            <CreditEntryRow entry={item} />
          </DayGroupedItem>
        )}
        offlineMessage={t('wallet.offline')}
        header={
          <>
            <BalanceCard />
            <InvitationCard />
          </>
        }
        emptyState={<EarningGuide onPark={() => navigation.navigate('ParkHere')} />}
      />
    </TabScreen>
  );
}

function EarningGuide({ onPark }) {
  const { t } = useTranslation();
  const rewards = Object.entries(REWARD_BY_REASON).map(([reason, amount]) => ({
    value: `+${amount}`,
    label: t(`wallet.guide.rewards.${reason}`),
  }));

  return (
    <View style={styles.guide}>
      <SectionLabel>{t('wallet.guide.title')}</SectionLabel>
      <StatStrip items={rewards} />
      <Text variant="caption" align="center">
        {t('wallet.guide.message')}
      </Text>
      <Button title={t('wallet.guide.action')} onPress={onPark} />
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { gap: spacing.gap },
});
