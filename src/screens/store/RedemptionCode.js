import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import { useTheme } from '../../theme';

/** One large cell for each character. A screen reader spells the code out. */
export default function RedemptionCode({ code, isUsable }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const characters = [...code];

  return (
    <View
      accessible
      role="img"
      aria-label={t('store.codeLabel', { code: characters.join(' ') })}
      style={styles.cells}
    >
      {characters.map((character, index) => (
        <View
          key={index}
          style={[styles.cell, { backgroundColor: isUsable ? colors.tint : colors.input }]}
        >
          <Text
            variant="title"
            size={28}
            maxFontSizeMultiplier={1.1}
            color={isUsable ? 'display' : 'textSecondary'}
            style={!isUsable && styles.struckOut}
          >
            {character}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', justifyContent: 'center', alignSelf: 'stretch', gap: 6 },
  cell: {
    flex: 1,
    maxWidth: 52,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
  struckOut: { textDecorationLine: 'line-through' },
});
