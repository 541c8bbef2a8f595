import PropTypes from 'prop-types';
import { useRef, useState } from 'react';
import { MIN_PASSWORD_LENGTH, signInSchema, signUpSchema } from '#core/accounts';
import { FormError } from '../components/account/FormError';
import { RouteSketch } from '../components/account/RouteSketch';
import { useForm } from '../components/account/useForm';
import { WelcomeLink } from '../components/account/WelcomeLink';
import { WelcomePage } from '../components/account/WelcomePage';
import { Button } from '../components/common/Button';
import { TextField } from '../components/common/TextField';
import { useAction } from '../components/common/useAction';
import { signIn, signInWithProvider, signUp } from '../stores/account';
import { useProvider } from '../stores/remote';

const RETURNING = {
  schema: signInSchema,
  send: signIn,
  label: 'Sign in',
  other: 'New here? Create an account',
  autoComplete: 'current-password',
};
const NEW = {
  schema: signUpSchema,
  send: signUp,
  label: 'Create account',
  other: 'Have an account? Sign in',
  autoComplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
};

/** Social sign-in, where the server has a provider for it. */
function ProviderButton() {
  const provider = useProvider();
  const [start, isBusy] = useAction(() => signInWithProvider(provider));
  if (!provider) return null;
  return (
    <WelcomeLink
      kind="outlined"
      label={`Continue with ${provider.name}`}
      loading={isBusy}
      onPress={isBusy ? undefined : start}
    />
  );
}

export function SignInScreen({ navigation }) {
  const [mode, setMode] = useState(RETURNING);
  const passwordInput = useRef(null);
  const form = useForm({
    schema: mode.schema,
    initial: { email: '', password: '' },
    fieldOfCode: { email_taken: 'email' },
    onSubmit: mode.send,
  });

  function switchMode() {
    setMode(mode === NEW ? RETURNING : NEW);
    form.clearErrors();
  }

  return (
    <WelcomePage
      picture={<RouteSketch />}
      title="Trip Route"
      lead="Your photos already know the way. Turn them into a route, a video and posters."
      testID="sign-in"
    >
      <TextField
        {...form.field('email')}
        label="Email"
        onPrimary
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current.focus()}
      />
      <TextField
        {...form.field('password')}
        ref={passwordInput}
        label="Password"
        hint={mode.hint}
        onPrimary
        secureTextEntry
        autoCapitalize="none"
        autoComplete={mode.autoComplete}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <FormError message={form.error} />
      <Button
        kind="onPrimary"
        label={mode.label}
        loading={form.isBusy}
        onPress={form.submit}
        testID="submit-credentials"
      />
      <ProviderButton />
      <WelcomeLink label={mode.other} onPress={switchMode} testID="switch-mode" />
      {navigation.canGoBack() ? <WelcomeLink label="Not now" onPress={navigation.goBack} /> : null}
    </WelcomePage>
  );
}

SignInScreen.propTypes = { navigation: PropTypes.object.isRequired };
