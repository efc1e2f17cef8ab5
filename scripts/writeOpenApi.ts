import { writeFileSync } from "node:fs";
import { format } from "prettier";
import { openApi } from "./openApi";
import { inProject } from "./paths";

const text = await format(JSON.stringify(openApi), { parser: "json" });
writeFileSync(inProject("docs/openapi.json"), text);
