import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { brandColors } from '../theme';
import { formatPlate } from '../utils/plates';
import Text from './Text';

export default function LicensePlate({ plate, large = false, style }) {
  const { t } = useTranslation();
  const fontSize = large ? 26 : 14;
  const bandStyle = [styles.band, { width: fontSize * 0.8 }];
  const text = formatPlate(plate);
  return (
    <View
      accessible
      aria-label={t('common.plate', { plate: text })}
      style={[styles.plate, { borderRadius: fontSize * 0.35 }, style]}
    >
      <View style={bandStyle}>
        <View
          style={[
            styles.stars,
            { width: fontSize * 0.45, height: fontSize * 0.45, marginTop: fontSize * 0.3 },
          ]}
        />
      </View>
      <Text
        size={fontSize}
        color={brandColors.ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={[
          styles.text,
          { paddingHorizontal: fontSize * 0.45, paddingVertical: fontSize * 0.28 },
        ]}
      >
        {text}
      </Text>
      <View style={bandStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1.5,
    borderColor: brandColors.ink,
    backgroundColor: brandColors.white,
  },
  band: { alignItems: 'center', backgroundColor: brandColors.plateBlue },
  stars: {
    borderWidth: 1,
    borderRadius: 99,
    borderStyle: 'dotted',
    borderColor: brandColors.plateYellow,
  },
  text: { fontWeight: '700', letterSpacing: 0.8 },
});
