/** The entries that share their key with another, by key. A falsy key is shared with none. */
export function groupRepeats(entries, findKey) {
  const firsts = new Map();
  const groups = new Map();
  for (const entry of entries) {
    const key = findKey(entry);
    if (!key) continue;
    if (!firsts.has(key)) firsts.set(key, entry);
    else if (groups.has(key)) groups.get(key).push(entry);
    else groups.set(key, [firsts.get(key), entry]);
  }
  return [...groups.values()];
}

/** Groups that grow by joining two entries. `start` lists groups to begin with. */
export function createGroups(start = []) {
  const groups = new Map();
  const put = (entries, group) => entries.forEach((entry) => groups.set(entry, group));
  for (const group of start) put(group, [...group]);
  const find = (entry) => groups.get(entry) ?? [entry];
  return {
    find,
    areOne: (a, b) => a === b || find(a) === find(b),
    join(a, b) {
      const [smaller, larger] = [find(a), find(b)].sort((x, y) => x.length - y.length);
      if (smaller[0] === larger[0]) return;
      put([larger[0], ...smaller], larger);
      for (const entry of smaller) larger.push(entry);
    },
    list: () => [...new Set(groups.values())].filter((group) => group.length > 1),
  };
}
