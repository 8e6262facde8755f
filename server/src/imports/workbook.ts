// The workbook library holds all that it reads, and never yields. So a workbook is measured, then read on a thread.
import { Unzip, UnzipInflate } from "fflate";
import { once } from "node:events";
import { createRequire } from "node:module";
import { setImmediate } from "node:timers/promises";
import { Worker } from "node:worker_threads";
import type { Sheet } from "read-excel-file/node";
import { ApiError } from "../http/api";
import { fileRefusal, MOST_FILLED_ROWS } from "./refusal";

const MOST_INFLATED_BYTES = 40 * 1024 * 1024;
const MOST_CELLS = 4_000_000;
/** The largest sound workbook takes a few seconds; broken XML can take for ever. */
const MOST_READING_MS = 30_000;
/** One step inflates to at most a thousand times this. */
const STEP_BYTES = 8 * 1024;

const READER = `
  const { parentPort, workerData: { library, bytes } } = require("node:worker_threads");
  require(library)(Buffer.from(bytes)).then((sheets) => parentPort.postMessage(sheets));`;

const ADDRESSED_TAG = /<(?:\w+:)?(?:c|row)\s(?:[^<>]{0,150}\s)?r=["']([A-Z]*)(\d+)[^<>]{0,250}>/g;

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** Takes a sheet's XML in pieces. The library fills every gap, so one far cell costs as much as a full sheet. */
function cellCounter(): (xml: string) => number {
  let [rest, lastRow, filledRows, lastFilledRow, lastFilledColumn] = ["", 0, 0, 0, 0];
  return (piece) => {
    const xml = rest + piece;
    rest = xml.slice(-500);
    for (const [tag, letters, row] of xml.matchAll(ADDRESSED_TAG)) {
      lastRow = Math.max(lastRow, Number(row));
      if (!letters || tag.endsWith("/>")) continue;
      if (Number(row) > lastFilledRow) [lastFilledRow, filledRows] = [Number(row), filledRows + 1];
      lastFilledColumn = Math.max(lastFilledColumn, columnNumber(letters));
    }
    if (filledRows > MOST_FILLED_ROWS) throw fileRefusal("too_many_rows");
    return lastRow + lastFilledRow * lastFilledColumn;
  };
}

async function refuseOversized(bytes: Uint8Array): Promise<void> {
  const total = { declared: 0, inflated: 0, cells: 0 };
  const unzip = new Unzip((file) => {
    const count = cellCounter();
    let cells = 0;
    total.declared += file.originalSize ?? 0;
    file.ondata = (error, data) => {
      if (error) throw error;
      total.inflated += data.length;
      total.cells -= cells;
      cells = count(Buffer.from(data.buffer, data.byteOffset, data.length).toString("latin1"));
      total.cells += cells;
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    unzip.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
    if (Math.max(total.declared, total.inflated) > MOST_INFLATED_BYTES || total.cells > MOST_CELLS)
      throw fileRefusal("workbook_too_large");
    await setImmediate();
  }
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const library = createRequire(import.meta.url).resolve("read-excel-file/node");
  try {
    await refuseOversized(bytes);
    const worker = new Worker(READER, {
      eval: true,
      execArgv: [],
      workerData: { library, bytes },
      resourceLimits: { maxOldGenerationSizeMb: 160, maxYoungGenerationSizeMb: 8 },
    });
    const signal = AbortSignal.timeout(MOST_READING_MS);
    const [sheets] = await once(worker, "message", { signal }).finally(() => worker.terminate());
    return sheets as Sheet[];
  } catch (error) {
    if (error instanceof ApiError) throw error;
    const { code } = error as NodeJS.ErrnoException;
    const isTooMuch = code === "ERR_WORKER_OUT_OF_MEMORY" || code === "ABORT_ERR";
    throw fileRefusal(isTooMuch ? "workbook_too_large" : "not_a_spreadsheet");
  }
}
