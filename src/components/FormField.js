import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import TextField from './TextField';

/**
 * A TextField bound to a react-hook-form field. An error's message is a translation key, or text
 * that the server has already translated when its type is 'server'. `format` rewrites the text as
 * it is typed.
 */
export default function FormField({ control, name, format = (text) => text, ...fieldProps }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => onChange(format(text))}
      onBlur={onBlur}
      error={error && (error.type === 'server' ? error.message : t(error.message))}
      {...fieldProps}
    />
  );
}
