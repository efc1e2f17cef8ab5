/** An entry of the workspace. A name that ends in "/" is a folder. */
export const entryOf = (name: string, details = {}) => {
  const bare = name.replace(/\/$/, "");
  return {
    path: `/workspace/${bare}`,
    name: bare,
    isDir: bare !== name,
    size: null,
    modifiedAt: null,
    hidden: false,
    locked: false,
    iconId: null,
    ...details,
  };
};
