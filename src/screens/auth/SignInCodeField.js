import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { Text } from '../../components';
import { useTheme } from '../../theme';
import { SIGN_IN_CODE_LENGTH } from './schemas';

// The library's default, the cell count, would truncate a pasted code that contains spaces.
const MAX_PASTED_LENGTH = 64;

export default function SignInCodeField({ value, onChangeText, hasError }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function renderCell({ index, symbol, isFocused }) {
    const borderColor = isFocused ? colors.primary : colors.divider;
    return (
      <View
        key={index}
        aria-hidden
        style={[
          styles.cell,
          { backgroundColor: colors.card, borderColor: hasError ? colors.danger : borderColor },
        ]}
      >
        <Text variant="title" size={26} color="display" maxFontSizeMultiplier={1.3}>
          {symbol}
        </Text>
      </View>
    );
  }

  return (
    <CodeField
      aria-label={t('auth.code.label')}
      autoFocus
      value={value}
      onChangeText={onChangeText}
      cellCount={SIGN_IN_CODE_LENGTH}
      maxLength={MAX_PASTED_LENGTH}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      rootStyle={styles.cells}
      renderCell={renderCell}
    />
  );
}

const styles = StyleSheet.create({
  cells: { gap: 8 },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 14,
  },
});
