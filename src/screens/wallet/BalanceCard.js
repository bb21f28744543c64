import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, ProgressBar, Text } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { brandColors, radii } from '../../theme';

const GRADIENT = [brandColors.brightViolet, brandColors.navy];
const SECONDARY_TEXT_COLOR = 'rgba(255, 255, 255, 0.88)';
const TRACK_COLOR = 'rgba(255, 255, 255, 0.2)';
const ORNAMENT_COLOR = 'rgba(255, 255, 255, 0.14)';

export default function BalanceCard() {
  const { t } = useTranslation();
  const { creditBalance, shareCreditsToday, shareCreditDailyLimit } = useAccount();
  const progressKey =
    shareCreditsToday >= shareCreditDailyLimit ? 'wallet.limitReached' : 'wallet.progress';

  return (
    <LinearGradient
      colors={GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Icon name="sparkles" size={72} color={ORNAMENT_COLOR} style={styles.ornament} />
      <View accessible aria-label={`${t('wallet.balance')}: ${creditBalance}`}>
        <Text color={SECONDARY_TEXT_COLOR}>{t('wallet.balance')}</Text>
        <Text variant="figure" size={64} color={brandColors.white}>
          {creditBalance}
        </Text>
      </View>
      <ProgressBar
        progress={shareCreditsToday / shareCreditDailyLimit}
        color={brandColors.green}
        trackColor={TRACK_COLOR}
      />
      <Text variant="caption" color={SECONDARY_TEXT_COLOR} style={styles.progress}>
        {t(progressKey, { earned: shareCreditsToday, limit: shareCreditDailyLimit })}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, borderRadius: radii.card },
  ornament: { position: 'absolute', top: 22, right: 20 },
  progress: { marginTop: 10 },
});
