import { ProfileForm } from '../components/account/ProfileForm';
import { WelcomeLink } from '../components/account/WelcomeLink';
import { WelcomePage } from '../components/account/WelcomePage';
import { signOut } from '../stores/account';
import { useSession } from '../stores/session';

export function ProfileSetupScreen() {
  const user = useSession((state) => state.user);
  if (!user) return null;
  return (
    <WelcomePage
      title="Set up your profile"
      lead="Anyone can see your name, handle and photo. Your trips start out private."
      testID="profile-setup"
    >
      <ProfileForm user={user} submitLabel="Continue" onPrimary />
      <WelcomeLink label="Use another account" onPress={signOut} />
    </WelcomePage>
  );
}
