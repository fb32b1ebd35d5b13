import fs from "node:fs";
import path from "node:path";
import { buildOpenApiDocument } from "../http/openApi.js";
import { operations } from "../modules/index.js";

const outputPath = path.join(import.meta.dirname, "../../openapi.json");
fs.writeFileSync(
  outputPath,
  `${JSON.stringify(buildOpenApiDocument(operations), null, 2)}\n`,
);
