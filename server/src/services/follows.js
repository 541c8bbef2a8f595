// A row of `follows` is 'following', 'requested' while it awaits approval, or 'removed'.
import mapValues from 'lodash/mapValues.js';
import { forbidden, HttpError, notAvailable } from '../errors.js';
import { PERSON_COLUMNS, toPerson } from './people.js';

const PAGE_SIZE = 100;

const toMe = (state) => ({ mine: 'followee_id', theirs: 'follower_id', state });
export const FOLLOW_LISTS = {
  followers: toMe('following'),
  requests: toMe('requested'),
  removed: toMe('removed'),
  following: { mine: 'follower_id', theirs: 'followee_id', state: 'following' },
};

const selectList = (db, userId, { mine, state }) => db('follows').where({ [mine]: userId, state });
const countList = (db, userId, list) => selectList(db, userId, list).count('*');
const toPair = (followerId, followeeId) => ({ follower_id: followerId, followee_id: followeeId });

/** What a profile says of following. Only its owner learns how many people wait for an answer. */
export async function describeFollows(db, userId, viewer) {
  const row = await db('users')
    .where({ id: userId })
    .first('approves_followers', {
      ...mapValues(FOLLOW_LISTS, (list) => countList(db, userId, list)),
      state: db('follows')
        .where(toPair(viewer?.id ?? '', userId))
        .select('state'),
    });
  return {
    followerCount: row.followers,
    followingCount: row.following,
    approvesFollowers: Boolean(row.approves_followers),
    isFollowed: row.state === 'following',
    isRequested: row.state === 'requested',
    ...(userId === viewer?.id && { requestCount: row.requests }),
  };
}

/** A page of one of a user's `FOLLOW_LISTS`, by handle. `after` is the `next` of the page before. */
export async function listFollows(db, userId, name, after = '') {
  const list = FOLLOW_LISTS[name];
  const rows = await selectList(db, userId, list)
    .join('users', 'users.id', list.theirs)
    .where('handle', '>', after)
    .orderBy('handle')
    .limit(PAGE_SIZE + 1)
    .select(PERSON_COLUMNS);
  const people = rows.slice(0, PAGE_SIZE).map(toPerson);
  return { people, next: rows.length > PAGE_SIZE ? people.at(-1).handle : null };
}

export async function follow(db, followerId, followee) {
  if (followerId === followee.id) {
    throw new HttpError(409, 'own_profile', 'You cannot follow yourself.');
  }
  const pair = toPair(followerId, followee.id);
  const mustAsk = await db('users').where({ id: followee.id, approves_followers: 1 }).first('id');
  const row = { ...pair, state: mustAsk ? 'requested' : 'following', created_at: Date.now() };
  await db('follows').insert(row).onConflict().ignore();
  if (await db('follows').where(pair).where({ state: 'removed' }).first('state')) {
    throw forbidden(`You cannot follow @${followee.handle} at the moment.`);
  }
}

/** Also withdraws a request. A removed follower cannot clear their own removal this way. */
export const unfollow = (db, followerId, followee) =>
  db('follows').where(toPair(followerId, followee.id)).whereNot({ state: 'removed' }).delete();

const selectPair = (db, pair, state) => db('follows').where({ ...pair, state });

/** What a user can decide about a follower. Each may be repeated, and none makes anyone follow. */
export const DECISIONS = {
  approve: (db, pair) => selectPair(db, pair, 'requested').update({ state: 'following' }),
  decline: (db, pair) => selectPair(db, pair, 'requested').delete(),
  // It holds even if they have just unfollowed.
  remove: (db, pair) =>
    db('follows')
      .insert({ ...pair, state: 'removed', created_at: Date.now() })
      .onConflict(['follower_id', 'followee_id'])
      .merge(['state']),
  letBack: (db, pair) => selectPair(db, pair, 'removed').delete(),
};

export async function decideOnFollower(db, userId, followerId, decision) {
  const other = db('users').where({ id: followerId }).whereNot({ id: userId });
  if (!(await other.whereNotNull('handle').first('id'))) throw notAvailable();
  await DECISIONS[decision](db, toPair(followerId, userId));
}

/** Those who follow already stay, and those who have asked still wait for an answer. */
export const setApproval = (db, userId, approvesFollowers) =>
  db('users')
    .where({ id: userId })
    .update({ approves_followers: Number(approvesFollowers) });
