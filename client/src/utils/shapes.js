import PropTypes from 'prop-types';

/** What `buildRoute` returns, or the part of it that a non-member may see. */
export const routeShape = PropTypes.object;

/** What `useEditor` returns. */
export const editorShape = PropTypes.object;

export const idList = PropTypes.arrayOf(PropTypes.string);
