import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, IconHalo, StackScreen, Text } from '../../components';
import { useSession } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import InviteCorrectionForm from './InviteCorrectionForm';
import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from './schemas';
import SignInCodeField from './SignInCodeField';
import SlowRequestBanner from './SlowRequestBanner';

function isInviteRefusal(error) {
  return Boolean(error?.code?.startsWith('invite_code_'));
}

export default function CodeScreen({ route }) {
  const { t } = useTranslation();
  const { email } = route.params;
  const { signIn, requestCode } = useSession();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const [inviteCode, setInviteCode] = useState(route.params.inviteCode);
  const [inviteRefusal, setInviteRefusal] = useState(null);
  // Autofill can fire several change events before the next render, so state cannot guard them.
  const isVerifyingRef = useRef(false);

  const verification = useMutation({
    mutationFn: (credentials) => signIn({ email, ...credentials }),
    onSuccess(_result, credentials) {
      if (credentials.inviteCode) {
        showToast({ message: t('auth.invite.accepted'), icon: 'gift' });
      }
    },
    onError(error) {
      isVerifyingRef.current = false;
      if (isInviteRefusal(error)) {
        setInviteRefusal(error);
      } else if (error.code === 'invalid_code') {
        setInviteRefusal(null);
        setCode('');
      }
    },
  });

  const codeRequest = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess: () => showToast({ message: t('auth.code.resent'), icon: 'mail' }),
    onError: (error) => showToast({ message: error.message, tone: 'danger' }),
  });

  function verifyCode(credentials) {
    isVerifyingRef.current = true;
    setInviteCode(credentials.inviteCode);
    verification.mutate(credentials);
  }

  function handleCodeChange(text) {
    const digits = normalizeSignInCode(text);
    if (isVerifyingRef.current || digits === code) {
      return;
    }
    setCode(digits);
    verification.reset();
    if (digits.length === SIGN_IN_CODE_LENGTH) {
      verifyCode({ code: digits, inviteCode });
    }
  }

  const retryVerification = () => verifyCode({ code, inviteCode });
  const { error, isPending } = verification;

  return (
    <StackScreen>
      <View style={styles.introduction}>
        <IconHalo icon="mail-open-outline" size={64} />
        <Text variant="title" role="heading" align="center">
          {t(inviteRefusal ? 'auth.invite.title' : 'auth.code.title')}
        </Text>
        <View style={styles.message}>
          <Text color="textSecondary" align="center">
            {t(inviteRefusal ? 'auth.invite.message' : 'auth.code.message')}
          </Text>
          <Text variant="strong" align="center">
            {email}
          </Text>
        </View>
      </View>
      {inviteRefusal ? (
        <InviteCorrectionForm
          refusal={inviteRefusal}
          inviteCode={inviteCode}
          isPending={isPending}
          onSubmit={(correctedCode) => verifyCode({ code, inviteCode: correctedCode })}
        />
      ) : (
        <SignInCodeField
          value={code}
          onChangeText={handleCodeChange}
          hasError={error?.code === 'invalid_code'}
        />
      )}
      {error && !isInviteRefusal(error) && <Banner tone="danger" message={error.message} />}
      {isPending && <SlowRequestBanner onRetry={retryVerification} />}
      {!inviteRefusal && (
        <>
          <Button
            title={t('common.continue')}
            loading={isPending}
            disabled={code.length < SIGN_IN_CODE_LENGTH}
            onPress={retryVerification}
          />
          <Button
            title={t('auth.code.resend')}
            variant="text"
            loading={codeRequest.isPending}
            onPress={() => codeRequest.mutate()}
          />
          <Text variant="caption" align="center">
            {t('auth.code.hint')}
          </Text>
        </>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: 10, marginBottom: 10 },
  message: { alignSelf: 'stretch' },
});
