import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../../components';
import InviteCodeField from './InviteCodeField';
import { inviteFormSchema } from './schemas';

// No other code would be accepted, so the only choice is to continue without one.
const EXISTING_ACCOUNT_REFUSALS = ['invite_code_existing_account', 'invite_code_own'];

/** Explains a refused invitation code. `onSubmit` gets the corrected code, or '' for none. */
export default function InviteCorrectionForm({ refusal, inviteCode, isPending, onSubmit }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(inviteFormSchema),
    defaultValues: { inviteCode },
  });
  const isCorrectable = !EXISTING_ACCOUNT_REFUSALS.includes(refusal.code);

  return (
    <>
      <Banner
        tone="warning"
        icon="gift-outline"
        title={t('auth.invite.refused')}
        message={refusal.message}
      />
      {isCorrectable && (
        <>
          <InviteCodeField control={control} />
          <Button
            title={t('auth.invite.retry')}
            loading={isPending && inviteCode !== ''}
            disabled={isPending}
            onPress={handleSubmit((values) => onSubmit(values.inviteCode))}
          />
        </>
      )}
      <Button
        title={t('auth.invite.skip')}
        variant={isCorrectable ? 'outline' : 'primary'}
        loading={isPending && inviteCode === ''}
        disabled={isPending}
        onPress={() => onSubmit('')}
      />
    </>
  );
}
