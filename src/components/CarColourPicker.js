import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, useTheme } from '../theme';
import { CAR_COLOURS } from '../utils/cars';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A radio group of swatches. Pressing the selected one clears `value` to null. */
export default function CarColourPicker({ value, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Text variant="label">{t('cars.fields.colour')}</Text>
      <View role="radiogroup" aria-label={t('cars.fields.colour')} style={styles.swatches}>
        {Object.entries(CAR_COLOURS).map(([colour, { fill, contrast }]) => {
          const isSelected = colour === value;
          return (
            <Touchable
              key={colour}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`cars.colours.${colour}`)}
              onPress={() => onChange(isSelected ? null : colour)}
              style={styles.cell}
            >
              <View
                style={[styles.ring, { borderColor: isSelected ? colors.primary : 'transparent' }]}
              >
                <View
                  style={[
                    styles.swatch,
                    { backgroundColor: fill, borderColor: colors.switchTrack },
                  ]}
                >
                  {isSelected && <Icon name="checkmark" color={contrast} />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
  cell: { width: '20%', minHeight: sizes.touchTarget, alignItems: 'center' },
  ring: { padding: 3, borderWidth: 2, borderRadius: radii.pill },
  swatch: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.pill,
  },
});
