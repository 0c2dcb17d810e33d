import { emailSchema } from './primitives';
import { stripInvisibleCharacters } from './text';

const LINE_BREAKS = /[\r\n\u2028\u2029]+/;
const CELL_SEPARATORS = /[,;\t|、،؛]/;
const TOKEN_SEPARATORS = /[\s,;|/:<>()[\]"“”«»、。،؛•]+/;
const OUTER_PUNCTUATION = /^['‘`*.=-]+|['`*.!?]+$/g;
const LETTER_OR_DIGIT = /[\p{L}\p{Nd}]/u;
// Matches a cell such as "asha.example.com", which is probably an address with a missing "@".
const DOMAIN_LIKE_CELL = /^\S+\.(?:com|org|net|edu|gov|io|(?:ac|co|edu|org)\.[a-z]{2})$/i;

interface EmailList {
  /** Distinct, lowercased addresses in order of appearance. */
  emails: string[];
  /** The fragments or lines from which no address could be read. */
  rejected: string[];
}

function parseCell(cell: string): EmailList {
  const results = cell
    .split(TOKEN_SEPARATORS)
    .filter((token) => token.includes('@'))
    .map((token) => emailSchema.safeParse(token.replace(OUTER_PUNCTUATION, '')));
  const isUnreadable =
    results.length === 0 ? DOMAIN_LIKE_CELL.test(cell) : results.some(({ success }) => !success);
  return {
    emails: results.flatMap(({ data }) => data ?? []),
    rejected: isUnreadable ? [cell] : [],
  };
}

function mergeLists(lists: EmailList[]): EmailList {
  return {
    emails: [...new Set(lists.flatMap(({ emails }) => emails))],
    rejected: [...new Set(lists.flatMap(({ rejected }) => rejected))],
  };
}

function parseLine(line: string): EmailList {
  const { emails, rejected } = mergeLists(
    line.split(CELL_SEPARATORS).map((cell) => parseCell(cell.trim())),
  );
  // A line with one address is a spreadsheet row, whose other columns may hold a website.
  return {
    emails,
    rejected: emails.length === 1 ? rejected.filter((cell) => cell.includes('@')) : rejected,
  };
}

function hasEntries({ emails, rejected }: EmailList): boolean {
  return emails.length > 0 || rejected.length > 0;
}

/** Reads addresses from pasted lines, spreadsheet rows or a mail program's recipient list. */
export function parseEmailList(text: string): EmailList {
  const rows = stripInvisibleCharacters(text.normalize('NFKC'))
    .replaceAll('’', "'")
    .split(LINE_BREAKS)
    .filter((line) => LETTER_OR_DIGIT.test(line))
    .map((line) => ({
      line: line.trim(),
      list: parseLine(line),
    }));
  // Rows above the first address are titles or headers. Below it, each row should hold one.
  const firstDataIndex = Math.max(
    0,
    rows.findIndex(({ list }) => hasEntries(list)),
  );
  return mergeLists(
    rows
      .slice(firstDataIndex)
      .map(({ line, list }) => (hasEntries(list) ? list : { emails: [], rejected: [line] })),
  );
}
