import { signInWithProvider } from '../../stores/account';
import { useRemote } from '../../stores/remote';
import { useAction } from '../common/useAction';
import { WelcomeLink } from './WelcomeLink';

/** Social sign-in, where the server has a provider for it. */
export function ProviderButton() {
  const provider = useRemote('/auth/provider').data?.provider;
  const [signIn, isBusy] = useAction(() => signInWithProvider(provider));
  if (!provider) return null;
  return (
    <WelcomeLink
      kind="outlined"
      label={`Continue with ${provider.name}`}
      loading={isBusy}
      onPress={isBusy ? undefined : signIn}
    />
  );
}
