import PropTypes from 'prop-types';
import { Avatar } from '../account/Avatar';
import { ListRow } from '../common/ListRow';

export function PersonRow({ person, note, ...rest }) {
  return (
    <ListRow
      leading={<Avatar person={person} />}
      title={person.displayName}
      detail={note ? `@${person.handle} · ${note}` : `@${person.handle}`}
      testID={`person-${person.handle}`}
      {...rest}
    />
  );
}

PersonRow.propTypes = { person: PropTypes.object.isRequired, note: PropTypes.string };
