import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { readLabeledImages } from '../../src/evaluation/labelsFile.js';
import { createEvaluationDirectory } from '../support/evaluationDirectory.js';

const HEADER = 'file,evidence_type,label';
const ROW = 'a.jpg,field_note,"grès, red"';

test.each([
  ['plain commas', `${HEADER}\n${ROW}\n`],
  ['a byte order mark and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`],
  ['CR line ends', `${HEADER}\r${ROW}`],
  ['semicolons', 'file;evidence_type;label\na.jpg;field_note;grès, red'],
  ['tabs', 'file\tevidence_type\tlabel\na.jpg\tfield_note\tgrès, red'],
  ['tabs and an empty cell', 'file\tnote\tevidence_type\tlabel\na.jpg\t\tfield_note\tgrès, red'],
  ['a title above the header', `Field trip,,\n\n${HEADER}\n${ROW}`],
  ['empty rows and cells', `${HEADER}\n,,\n${ROW},,\n\n`],
  [
    'other columns, in another order',
    'label,credit,file,evidence_type\n"grès, red",Ann,a.jpg,field_note',
  ],
  ['capitals and spaces', '"File", Evidence Type, LABEL\n a.jpg , Field note, "grès, red"'],
])('a file with %s gives the same row', async (_description, content) => {
  const directory = await createEvaluationDirectory(content);

  expect(await readLabeledImages(directory)).toEqual([
    { filePath: path.join(directory, 'a.jpg'), evidenceType: 'field_note', label: 'grès, red' },
  ]);
});

test.each([
  ['no content', '', 'has no header with the columns file, evidence_type, label'],
  ['a missing column', 'file,label\na.jpg,granite', 'has no header with the columns'],
  ['a repeated column', `${HEADER},label\n${ROW},x`, 'more than one label column'],
  ['only a header', HEADER, 'has no rows below its header'],
  ['an empty label', `Title\n\n${HEADER}\n\na.jpg,rock,`, 'line 5: label is empty'],
  [
    'an unknown evidence type',
    `${HEADER}\na.jpg,fossil,coral`,
    'line 2: evidence_type is "fossil"',
  ],
  ['a missing image', `${HEADER}\nc.jpg,rock,granite`, /line 2: .*c\.jpg does not exist/],
  [
    'an unquoted comma',
    `${HEADER}\na.jpg,rock,shale, red`,
    'line 2 has more cells than the header',
  ],
  ['an unclosed quote', `${HEADER}\na.jpg,rock,"shale`, 'Quote Not Closed'],
  ['Windows-1252 text', Buffer.from(`${HEADER}\n${ROW}`, 'latin1'), 'saved as "CSV UTF-8"'],
  ['UTF-16 text', Buffer.from(`\ufeff${HEADER}\n${ROW}`, 'utf16le'), 'saved as "CSV UTF-8"'],
])('a file with %s is rejected with the cause', async (_description, content, expectedMessage) => {
  const directory = await createEvaluationDirectory(content);

  await expect(readLabeledImages(directory)).rejects.toThrow(expectedMessage);
});

test('a file name in NFD finds its file in NFC', async () => {
  const directory = await createEvaluationDirectory(`${HEADER}\ngre\u0300s.jpg,rock,sandstone`);
  await writeFile(path.join(directory, 'gr\u00e8s.jpg'), '');

  expect(await readLabeledImages(directory)).toHaveLength(1);
});
