const unavailable = () => {
  throw new Error("gzip is not available");
};

/** Takes the place of `node:zlib`, which the shell imports even in a browser. */
export { unavailable as gunzipSync, unavailable as gzipSync };
export const constants = {};
