/** No terminal that the web offers takes an intent. */
export const runInAndroidTerminal = () =>
  Promise.reject(new Error("Android only"));
