import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ActionBar } from 'src/components/ActionBar';
import { Banner, type BannerProps } from 'src/components/Banner';
import { Button } from 'src/components/Button';
import { FormField } from 'src/components/FormField';
import { Header } from 'src/components/Header';
import { PasswordField } from 'src/components/PasswordField';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Typography } from 'src/components/Typography';
import {
  MIN_PASSWORD_LENGTH,
  newAccountSchema,
  signInSchema,
} from 'src/domain/accountSchemas';
import { getUserMessage } from 'src/domain/errors';
import { useSession } from 'src/hooks/useAppState';
import { useCloseScreen } from 'src/hooks/useCloseScreen';
import { useServices } from 'src/hooks/useServices';
import { SPACING } from 'src/theme/tokens';
import type { Credentials } from 'src/types/account';
import type { ScreenProps } from 'src/types/navigation';
import { EMAIL_FIELD_PROPS } from './emailField';
import { ResetPasswordSheet } from './ResetPasswordSheet';

const MODES = {
  sign_in: {
    title: 'Welcome back',
    introduction:
      'Sign in to use your subscription and pick up your work on this device.',
    submitLabel: 'Sign in',
    resolver: yupResolver(signInSchema),
    passwordProps: { autoComplete: 'current-password' },
    otherMode: 'create_account',
  },
  create_account: {
    title: 'Create your account',
    introduction:
      'An account holds your subscription, so premium works on all your devices.',
    submitLabel: 'Create account',
    resolver: yupResolver(newAccountSchema),
    passwordProps: {
      autoComplete: 'new-password',
      placeholder: `${MIN_PASSWORD_LENGTH}+ characters`,
    },
    otherMode: 'sign_in',
  },
} as const;

export function SignInScreen({
  navigation,
  route,
}: ScreenProps<'SignIn'>): ReactElement {
  const { account } = useServices();
  const { revokedAccount } = useSession();
  const closeScreen = useCloseScreen();
  const isNewAccount = route.params.mode === 'create_account';
  const mode = MODES[route.params.mode];
  const [isResetOpen, setIsResetOpen] = useState(false);
  const [outcome, setOutcome] = useState<BannerProps>();
  const form = useForm<Credentials>({
    defaultValues: { email: revokedAccount?.email ?? '', password: '' },
    resolver: mode.resolver,
  });
  const { isSubmitting } = form.formState;
  const clearOutcome = (): void => setOutcome(undefined);

  async function submitCredentials(credentials: Credentials): Promise<void> {
    Keyboard.dismiss();
    clearOutcome();
    try {
      await (isNewAccount
        ? account.createAccount(credentials)
        : account.signIn(credentials));
      closeScreen();
    } catch (error) {
      setOutcome({ tone: 'error', message: getUserMessage(error) });
    }
  }

  function submitForm(): void {
    if (!isSubmitting) {
      form.handleSubmit(submitCredentials)();
    }
  }

  function switchMode(): void {
    form.clearErrors();
    clearOutcome();
    navigation.setParams({ mode: mode.otherMode });
  }

  function handleResetSent(email: string): void {
    form.clearErrors();
    form.setValue('email', email);
    setOutcome({
      tone: 'primary',
      icon: 'envelope',
      title: 'Check your inbox',
      message: `If ${email} has an account, a link to choose a new password is on its way.`,
    });
  }

  return (
    <Screen>
      <Header onBack={navigation.goBack}>
        <Button
          variant="text"
          label={MODES[mode.otherMode].submitLabel}
          isDisabled={isSubmitting}
          onPress={switchMode}
        />
      </Header>
      <ScrollContent>
        <View style={styles.introduction}>
          <Typography role="heading" variant="display">
            {mode.title}
          </Typography>
          <Typography color="mutedForeground">{mode.introduction}</Typography>
        </View>
        <FormField
          {...EMAIL_FIELD_PROPS}
          control={form.control}
          name="email"
          enterKeyHint="next"
          submitBehavior="submit"
          onFocus={clearOutcome}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          {...mode.passwordProps}
          control={form.control}
          name="password"
          label="Password"
          enterKeyHint="go"
          onFocus={clearOutcome}
          onSubmitEditing={submitForm}
        />
        {isNewAccount ? (
          <Typography variant="secondary" color="mutedForeground">
            We’ll e-mail you a link to verify your address. The work on this
            device stays as it is.
          </Typography>
        ) : (
          <Button
            variant="text"
            label="Forgot password?"
            onPress={() => setIsResetOpen(true)}
            style={styles.resetButton}
          />
        )}
      </ScrollContent>
      <ActionBar>
        <View style={styles.footer}>
          {outcome && <Banner {...outcome} />}
          <Button
            label={mode.submitLabel}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </View>
      </ActionBar>
      {isResetOpen && (
        <ResetPasswordSheet
          initialEmail={form.getValues('email')}
          onSent={handleResetSent}
          onClose={() => setIsResetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, marginVertical: SPACING.sm },
  footer: { flex: 1, gap: SPACING.sm },
  resetButton: { alignSelf: 'flex-start', marginLeft: -SPACING.sm },
});
