import groupBy from 'lodash/groupBy';
import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { formatNumber } from '../../utils/format';
import { Banner } from './Banner';

/** Says why some of the assets are not ticked, when they are picked for a trip that knows them. */
export function StandingNotice({ assets, findStanding, selectedIds, onTick }) {
  const { present = [], removed = [] } = useMemo(
    () => groupBy(assets, (asset) => findStanding(asset.localAssetId)),
    [assets, findStanding],
  );
  const unticked = removed.filter((asset) => !selectedIds.has(asset.localAssetId));
  const message = [
    present.length > 0 && `${formatNumber(present.length)} already in this trip.`,
    unticked.length > 0 && `${formatNumber(unticked.length)} removed from it earlier.`,
  ].filter(Boolean);
  if (message.length === 0) return null;
  return (
    <Banner
      message={message.join(' ')}
      action={unticked.length > 0 ? 'Tick removed' : undefined}
      onPress={() => onTick(unticked)}
      testID="standing-notice"
    />
  );
}

StandingNotice.propTypes = {
  assets: PropTypes.array.isRequired,
  findStanding: PropTypes.func.isRequired,
  selectedIds: PropTypes.instanceOf(Set).isRequired,
  onTick: PropTypes.func.isRequired,
};
