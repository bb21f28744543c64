import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Icon, Text, Touchable } from '../../components';
import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import { useAccount } from '../../hooks/useAccount';
import { radii, sizes, useTheme } from '../../theme';

export default function InvitationCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sharing } = useDevice();
  const showToast = useToast();
  const { inviteCode } = useAccount();

  async function copyCode() {
    await Clipboard.setStringAsync(inviteCode);
    showToast({ message: t('wallet.invitation.copied'), icon: 'copy' });
  }

  function shareCode() {
    const link = `cedo://invite/${inviteCode}`;
    return sharing
      .shareText(t('wallet.invitation.text', { code: inviteCode, link }))
      .catch(() => showToast({ message: t('wallet.invitation.shareFailed'), tone: 'danger' }));
  }

  return (
    <Card>
      <View>
        <Text variant="strong" role="heading">
          {t('wallet.invitation.title')}
        </Text>
        <Text variant="caption">{t('wallet.invitation.subtitle')}</Text>
      </View>
      <View style={styles.actions}>
        <Touchable
          aria-label={t('wallet.invitation.copy', { code: [...inviteCode].join(' ') })}
          onPress={copyCode}
          style={[styles.codeButton, { backgroundColor: colors.input }]}
        >
          <Text variant="headline" maxFontSizeMultiplier={1.4} style={styles.code}>
            {inviteCode}
          </Text>
          <Icon name="copy-outline" />
        </Touchable>
        <Button
          icon="share-outline"
          title={t('wallet.invitation.share')}
          onPress={shareCode}
          style={styles.shareButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  codeButton: {
    flexGrow: 100,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: 16,
    borderRadius: radii.pill,
  },
  code: { fontWeight: '700', letterSpacing: 2 },
  shareButton: { flexGrow: 1 },
});
