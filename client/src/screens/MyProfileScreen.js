import { Page } from '../components/common/Page';

export function MyProfileScreen() {
  return <Page title="Profile" isTab />;
}
