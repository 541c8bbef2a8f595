import { Page } from '../components/common/Page';

export function TripsScreen() {
  return <Page title="Trips" isTab />;
}
