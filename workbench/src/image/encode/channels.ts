export const isGrey = ({ data }: ImageData) => {
  for (let at = 0; at < data.length; at += 4) {
    if (data[at] !== data[at + 1] || data[at] !== data[at + 2]) return false;
  }
  return true;
};

/** Each pixel's grey, RGB or RGBA, after some room for a header. */
export const firstChannels = (
  { data }: ImageData,
  count: 1 | 3 | 4,
  room = 0,
) => {
  const bytes = new Uint8Array(room + (data.length / 4) * count);
  for (let from = 0, to = room; from < data.length; from += 4, to += count) {
    bytes[to] = data[from];
    if (count === 1) continue;
    bytes[to + 1] = data[from + 1];
    bytes[to + 2] = data[from + 2];
    if (count === 4) bytes[to + 3] = data[from + 3];
  }
  return bytes;
};
