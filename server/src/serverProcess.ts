import { readConfig } from "@/startup/config";
import { exitWithError } from "@/startup/exitWithError";
import { serve } from "@/startup/serve";

// The command was killed outright, and nothing else would free the port.
process.on("disconnect", () => process.kill(process.pid, "SIGKILL"));

try {
  await serve(readConfig(process.env, process.argv.includes("--phone")));
  // A model's download may still be running.
  process.exit();
} catch (error) {
  exitWithError(error);
}
