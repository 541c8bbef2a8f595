import { useNavigationState } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useRef, useState } from 'react';
import { Text } from 'react-native';
import { signInSchema, signUpSchema } from '#core/accounts';
import { FormError } from '../components/account/FormError';
import { PasswordField } from '../components/account/PasswordField';
import { RouteSketch } from '../components/account/RouteSketch';
import { useForm } from '../components/account/useForm';
import { WelcomeLink } from '../components/account/WelcomeLink';
import { WelcomePage } from '../components/account/WelcomePage';
import { Button } from '../components/common/Button';
import { Sheet } from '../components/common/Sheet';
import { TextField } from '../components/common/TextField';
import { useAction } from '../components/common/useAction';
import { signIn, signInWithProvider, signUp, useCanSignUp } from '../stores/account';
import { useProvider } from '../stores/remote';
import { text } from '../theme';

const RETURNING = {
  schema: signInSchema,
  send: signIn,
  label: 'Sign in',
  other: 'New here? Create an account',
};
const NEW = {
  schema: signUpSchema,
  send: signUp,
  label: 'Create account',
  other: 'Have an account? Sign in',
};

const FORGOTTEN =
  'Ask whoever runs this server for a link that sets a new one. They make it with “trip-route reset-password” and your email address.';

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

export function SignInScreen({ navigation, route }) {
  const [mode, setMode] = useState(RETURNING);
  const [isForgotten, setIsForgotten] = useState(false);
  const canSignUp = useCanSignUp();
  // Just after a sign-out, `canGoBack` still answers for the screens that have gone.
  const isFirst = useNavigationState((state) => state.routes[0].key === route.key);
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
      <PasswordField
        {...form.field('password')}
        ref={passwordInput}
        label="Password"
        isNew={mode === NEW}
        onPrimary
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
      {canSignUp || mode === NEW ? (
        <WelcomeLink label={mode.other} onPress={switchMode} testID="switch-mode" />
      ) : null}
      {mode === NEW ? null : (
        <WelcomeLink label="Forgot your password?" onPress={() => setIsForgotten(true)} />
      )}
      {isFirst ? null : <WelcomeLink label="Not now" onPress={navigation.goBack} />}
      {isForgotten ? (
        <Sheet title="Forgot your password?" onClose={() => setIsForgotten(false)}>
          <Text style={text.body}>{FORGOTTEN}</Text>
        </Sheet>
      ) : null}
    </WelcomePage>
  );
}

SignInScreen.propTypes = {
  navigation: PropTypes.object.isRequired,
  route: PropTypes.object.isRequired,
};
