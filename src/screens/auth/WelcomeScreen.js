import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, Button, FormField, Text, Wordmark } from '../../components';
import KeyboardSafeView from '../../components/KeyboardSafeView';
import Surface from '../../components/Surface';
import { useSession } from '../../context/SessionContext';
import { spacing } from '../../theme';
import InviteCodeField from './InviteCodeField';
import { welcomeFormSchema } from './schemas';
import SlowRequestBanner from './SlowRequestBanner';
import WelcomeBackdrop from './WelcomeBackdrop';

export default function WelcomeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { requestCode, expiredEmail } = useSession();
  const linkedInviteCode = route.params?.inviteCode;
  const [isInviteFieldOpened, setIsInviteFieldOpened] = useState(false);
  const scrollViewRef = useRef(null);
  const codeRequest = useMutation({ mutationFn: (email) => requestCode(email) });
  const { control, handleSubmit, setValue } = useForm({
    resolver: valibotResolver(welcomeFormSchema),
    defaultValues: { email: expiredEmail ?? '', inviteCode: '' },
  });

  useEffect(() => {
    if (linkedInviteCode) {
      setValue('inviteCode', linkedInviteCode);
    }
  }, [linkedInviteCode, setValue]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  const submitForm = handleSubmit(({ email, inviteCode }) =>
    codeRequest.mutate(email, {
      onSuccess: () => navigation.navigate('Code', { email, inviteCode }),
    }),
  );

  return (
    <KeyboardSafeView>
      <Surface style={styles.screen}>
        <ScrollView
          ref={scrollViewRef}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={[styles.hero, { paddingTop: insets.top + 24 }]}>
            <WelcomeBackdrop />
            <Wordmark stacked />
          </View>
          <View style={[styles.form, { paddingBottom: insets.bottom + 28 }]}>
            <Text
              variant="lead"
              size={16}
              color="textSecondary"
              align="center"
              style={styles.tagline}
            >
              {t('auth.welcome.tagline')}
            </Text>
            {expiredEmail && codeRequest.isIdle && (
              <Banner message={t('auth.welcome.sessionExpired')} />
            )}
            <FormField
              control={control}
              name="email"
              label={t('auth.welcome.email')}
              placeholder={t('auth.welcome.email')}
              hideLabel
              icon="mail-outline"
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
              onSubmitEditing={() => !codeRequest.isPending && submitForm()}
            />
            {(isInviteFieldOpened || Boolean(linkedInviteCode)) && (
              <InviteCodeField control={control} hideLabel autoFocus={isInviteFieldOpened} />
            )}
            {codeRequest.isError && <Banner tone="danger" message={codeRequest.error.message} />}
            {codeRequest.isPending && <SlowRequestBanner onRetry={submitForm} />}
            <Button
              title={t('auth.welcome.sendCode')}
              loading={codeRequest.isPending}
              onPress={submitForm}
            />
            {!isInviteFieldOpened && !linkedInviteCode && (
              <Button
                title={t('auth.invite.open')}
                variant="text"
                onPress={() => setIsInviteFieldOpened(true)}
              />
            )}
            <Text variant="caption" align="center" style={styles.footnote}>
              {t('auth.welcome.footnote')}
            </Text>
          </View>
        </ScrollView>
      </Surface>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, minHeight: 240, justifyContent: 'flex-end' },
  form: { gap: spacing.gap, paddingTop: 4, paddingHorizontal: spacing.screenGutter },
  tagline: { marginBottom: 12 },
  footnote: { alignSelf: 'center', maxWidth: 300 },
});
