import { Page } from '../components/common/Page';

export function StudioScreen() {
  return <Page title="Studio" isTab />;
}
