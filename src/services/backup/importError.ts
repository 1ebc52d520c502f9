import type { CollectionName } from '../../domain/records';

/** A line of a table, counted from 1. `member` names the file inside a zip. */
export interface LineLocation {
  line: number;
  member?: string;
}

/** A record of a JSON file: `number` counts from 1 in the top-level list `list`. */
export interface RecordLocation {
  list: CollectionName | 'completions' | 'intervals';
  number: number;
}

/** Why a file cannot be read. The screen and `inspect-backup` word it in the user's language. */
export type ImportProblem =
  | {
      type:
        | 'fileTooLarge'
        | 'unzippedTooLarge'
        | 'tooManyRecords'
        | 'unknownEncoding'
        | 'malformedJson'
        | 'unknownJson'
        | 'damagedZip'
        | 'unknownZip'
        | 'unzippedLoopFile'
        | 'unknownTable';
    }
  | { type: 'emptyFile'; location?: LineLocation }
  | { type: 'unknownFormatVersion'; value: string }
  | { type: 'missingColumn'; field: string; location: LineLocation }
  | { type: 'unclosedQuote' | 'extraCells'; location: LineLocation }
  | { type: 'invalidRecord'; location: RecordLocation }
  | { type: 'missingField'; field: string; location?: LineLocation | RecordLocation }
  | {
      type:
        | 'invalidField'
        | 'invalidDate'
        | 'invalidNumber'
        | 'ambiguousDate'
        | 'ambiguousYear'
        | 'ambiguousNumber';
      field: string;
      value: string;
      location?: LineLocation | RecordLocation;
    };

export class ImportError extends Error {
  readonly problem: ImportProblem;
  /** What a parser or schema reported, in technical English. */
  readonly detail: string | undefined;

  constructor(problem: ImportProblem, detail?: string) {
    super(`Unreadable import file: ${JSON.stringify({ ...problem, detail })}`);
    this.name = 'ImportError';
    this.problem = problem;
    this.detail = detail;
  }
}
