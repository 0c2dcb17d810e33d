import fc from 'fast-check';
import { emailSchema } from '@domain/primitives';
import { parseEmailList } from '@domain/whitelist';

test.each([
  ['lines', 'asha@example.com\nravi@example.com'],
  ['commas', 'asha@example.com, ravi@example.com,'],
  ['semicolons', 'asha@example.com;ravi@example.com'],
  [
    'case, blanks and repeats',
    '\ufeffASHA@Example.com\r\n\r\n ravi@example.com \r\nasha@example.com',
  ],
  [
    'a titled spreadsheet',
    'Staff 2027\nName\tEmail\tSite\nAsha\tasha@example.com\tasha.com\n\t\t\nRavi\travi@example.com\t',
  ],
  [
    'quoted CSV',
    '"Name","Email"\n"Rao, Asha","asha@example.com"\n"Menon, Ravi","ravi@example.com"',
  ],
  ['mail recipients', 'To: "Rao, Asha" <asha@example.com>; Ravi Menon <mailto:ravi@example.com>'],
  ['a sentence', "Please add 'asha@example.com' and ravi@example.com."],
  ['a bulleted list', '- asha@example.com\n-ravi@example.com'],
  ['full-width text', 'ａｓｈａ＠example.com，ravi@example.com'],
])('reads %s', (_, text) => {
  expect(parseEmailList(text)).toEqual({
    emails: ['asha@example.com', 'ravi@example.com'],
    rejected: [],
  });
});

test('keeps apostrophes and plus signs', () => {
  expect(parseEmailList('o’neil+hr@example.co.uk').emails).toEqual(["o'neil+hr@example.co.uk"]);
});

test.each([
  'ravi@example',
  'ravi@@example.com',
  'ravi @example.com',
  'ravi.example.com',
  'Ravi Menon,,Sales',
  'rené@example.com',
  'ravi@example..com',
])('lists %j as unreadable', (line) => {
  expect(parseEmailList(`asha@example.com\n${line}`)).toEqual({
    emails: ['asha@example.com'],
    rejected: [line],
  });
});

test('recovers every address from any mix of separators and decorations', () => {
  const entryArbitrary = fc.record({
    email: fc.stringMatching(/^[a-z][a-z0-9._+-]{0,8}[a-z]@[a-z]{1,8}\.(com|ac\.in)$/),
    format: fc.constantFrom(
      (email) => email,
      (email) => email.toUpperCase(),
      (email) => `"Rao, A" <${email}>`,
    ),
    separator: fc.constantFrom('\n', '\r\n\r\n', ', ', ';', '\t', ' '),
  });
  fc.assert(
    fc.property(fc.array(entryArbitrary), (entries) => {
      const text = entries
        .map(({ email, format, separator }) => format(email) + separator)
        .join('');
      expect(parseEmailList(text)).toEqual({
        emails: [...new Set(entries.map(({ email }) => email))],
        rejected: [],
      });
    }),
  );
});

test('returns only addresses that the server accepts, for any text', () => {
  fc.assert(
    fc.property(
      fc.string({
        unit: fc.constantFrom('a', 'b@c', '.com', '@', '.', ' ', '<', ',', '\n', 'é', "'"),
      }),
      (text) => {
        const { emails } = parseEmailList(text);
        expect(emails.map((email) => emailSchema.parse(email))).toEqual(emails);
      },
    ),
    { numRuns: 1000 },
  );
});
