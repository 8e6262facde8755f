import { ApiError, type Api } from "./api";

// Well above what the largest push needs. Two megabytes of brackets would take fifty times that once parsed.
const MOST_DEPTH = 16;
const MOST_VALUES = 150_000;

function isTooComplex(json: string): boolean {
  let [depth, values, inString] = [0, 0, false];
  for (let at = 0; at < json.length; at += 1) {
    const character = json[at];
    if (character === '"') inString = !inString;
    else if (inString) at += character === "\\" ? 1 : 0;
    else if (character === "]" || character === "}") depth -= 1;
    else if (character === "[" || character === "{" || character === ",") {
      if (character !== ",") depth += 1;
      values += 1;
      if (depth > MOST_DEPTH || values > MOST_VALUES) return true;
    }
  }
  return false;
}

/** Measures a JSON body before Fastify's own parser builds it. */
export function acceptPlainJson(app: Api): void {
  const parse = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) =>
    isTooComplex(body)
      ? done(new ApiError(400, "json_too_complex", { mostDepth: MOST_DEPTH, mostValues: MOST_VALUES }))
      : parse(request, body, done),
  );
}
