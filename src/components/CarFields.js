import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_NICKNAME_LENGTH } from '../utils/cars';
import CarColourPicker from './CarColourPicker';
import FormField from './FormField';

// Leaves room for separators, which carSchema removes.
const MAX_TYPED_PLATE_LENGTH = 16;

/** The fields of a form whose resolver is carSchema. `compact` leaves out the colour. */
export default function CarFields({ control, compact = false }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={control}
        name="nickname"
        label={t('cars.fields.nickname')}
        placeholder={t('cars.fields.nicknamePlaceholder')}
        icon="car-outline"
        maxLength={MAX_NICKNAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="plate"
        label={t('cars.fields.plate')}
        placeholder={t('cars.fields.platePlaceholder')}
        icon="reader-outline"
        maxLength={MAX_TYPED_PLATE_LENGTH}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {!compact && (
        <Controller
          control={control}
          name="colour"
          render={({ field }) => <CarColourPicker value={field.value} onChange={field.onChange} />}
        />
      )}
    </>
  );
}
