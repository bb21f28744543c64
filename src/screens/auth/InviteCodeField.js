import { useTranslation } from 'react-i18next';

import { FormField } from '../../components';

// Leaves room for separators, which the form's schema removes.
const MAX_TYPED_LENGTH = 20;

export default function InviteCodeField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormField
      name="inviteCode"
      label={t('auth.invite.label')}
      placeholder={t('auth.invite.label')}
      hint={t('auth.invite.hint')}
      icon="gift-outline"
      maxLength={MAX_TYPED_LENGTH}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
