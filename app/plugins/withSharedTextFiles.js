const { withMainActivity } = require("expo/config-plugins");

const ON_CREATE = /^ *override fun onCreate\(.*\{\n/m;

const METHODS = `  private fun markTextFile(intent: android.content.Intent) {
    if (intent.type == "text/plain" && intent.hasExtra(android.content.Intent.EXTRA_STREAM)) {
      intent.type = "application/octet-stream"
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    markTextFile(intent)
    super.onNewIntent(intent)
  }

`;

/** expo-sharing takes any single text/plain share for a message, and drops its file. */
module.exports = (config) =>
  withMainActivity(config, (project) => {
    const { contents } = project.modResults;
    if (contents.includes("markTextFile")) return project;
    if (!ON_CREATE.test(contents))
      throw new Error("MainActivity has no onCreate to add to.");
    project.modResults.contents = contents.replace(
      ON_CREATE,
      `${METHODS}$&    markTextFile(intent)\n`,
    );
    return project;
  });
