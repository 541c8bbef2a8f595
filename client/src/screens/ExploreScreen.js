import { Page } from '../components/common/Page';

export function ExploreScreen() {
  return <Page title="Explore" isTab />;
}
