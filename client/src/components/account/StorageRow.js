import { useStorage } from '../../stores/account';
import { ListRow } from '../common/ListRow';

const formatBytes = (bytes) =>
  bytes < 1e9 ? `${Math.ceil(bytes / 1e6)} MB` : `${Number((bytes / 1e9).toFixed(1))} GB`;

/** How much of their room on the server the user's photos take, once the server has said. */
export function StorageRow() {
  const storage = useStorage();
  if (!storage) return null;
  const detail = `${formatBytes(storage.usedBytes)} of ${formatBytes(storage.quotaBytes)} used`;
  return <ListRow icon="cloud-outline" title="Storage" detail={detail} />;
}
