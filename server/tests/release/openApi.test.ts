import assert from "node:assert/strict";
import { test } from "node:test";
import published from "../../../docs/openapi.json";
import { openApi } from "../../../scripts/openApi";

test("docs/openapi.json matches the schemas (`npm run openapi` renews it)", () => {
  assert.deepEqual(published, JSON.parse(JSON.stringify(openApi)));
});
