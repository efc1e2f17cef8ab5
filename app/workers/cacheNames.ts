/** The workbench's code, by URL. The page fills it, and an update renews it. */
export const TOOLS_CACHE = "tools";

/** Files that another app has shared, until the page has imported them. */
export const INBOX_CACHE = "inbox";
