import { LinearGradient } from 'expo-linear-gradient';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../components';
import { brandColors, radii } from '../../theme';
import { getCardBrand } from '../../utils/cards';

const NUMBER_PLACEHOLDER = '•••• •••• •••• ••••';

/** A picture of the card that is being typed. It repeats the fields, so screen readers skip it. */
export default function CardPreview({ control }) {
  const { t } = useTranslation();
  const [number, expiry] = useWatch({ control, name: ['number', 'expiry'] });
  const textProps = { color: brandColors.white, maxFontSizeMultiplier: 1, numberOfLines: 1 };

  return (
    <LinearGradient
      aria-hidden
      colors={[brandColors.violet, brandColors.navy]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View style={styles.row}>
        <Icon name="hardware-chip-outline" size={28} color={brandColors.white} />
        <Text variant="headline" {...textProps}>
          {getCardBrand(number)}
        </Text>
      </View>
      <Text variant="title" size={18} adjustsFontSizeToFit style={styles.number} {...textProps}>
        {number || NUMBER_PLACEHOLDER}
      </Text>
      <Text variant="captionStrong" {...textProps}>
        {expiry || t('payments.cardForm.expiryPlaceholder')}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { height: 150, justifyContent: 'space-between', padding: 20, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  number: { letterSpacing: 0.3, fontVariant: ['tabular-nums'] },
});
