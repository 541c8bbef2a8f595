import PropTypes from 'prop-types';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { formatCount } from '../../utils/format';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Banner } from './Banner';

/** Says how many files could not be read, and on request which and why. */
export function SkippedFiles({ skipped }) {
  const [isOpen, setOpen] = useState(false);
  if (skipped.length === 0) return null;
  const [first] = skipped;
  const summary = `${formatCount(skipped.length, 'file')} left out`;
  return (
    <>
      <Banner
        message={`${summary}. ${first.file}: ${first.reason}`}
        action="See all"
        onPress={() => setOpen(true)}
        testID="skipped-files"
      />
      {isOpen ? (
        <Sheet title={summary} onClose={() => setOpen(false)} testID="skipped-sheet">
          <FlatList
            data={skipped}
            keyExtractor={(_, index) => String(index)}
            renderItem={({ item }) => (
              <ListRow icon="alert-circle-outline" title={item.file} detail={item.reason} />
            )}
          />
        </Sheet>
      ) : null}
    </>
  );
}

SkippedFiles.propTypes = { skipped: PropTypes.array.isRequired };
