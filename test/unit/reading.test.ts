import { range } from 'es-toolkit';
import { seriesCode } from '../../dev/samples/products';
import { parseCodeList } from '../../src/domain/codeList';
import { createKeyBuffer } from '../../src/domain/keyBuffer';
import { createReadGate } from '../../src/domain/readGate';

const [A, B] = ['4012345678901', '036000291452'];

describe('camera reads', () => {
  const frame = { x: 0, y: 100, width: 300, height: 200 };
  const scansOf = (reads, gate = createReadGate()) =>
    reads.flatMap(([at, data, more]) => gate.admit({ type: 'ean13', data, ...more }, frame, at)?.code ?? []);

  test.each([
    ['one code in view fires five events', range(5).map((index) => [index * 630, A]), [A]],
    [
      'a single misread that passes the check digit',
      [
        [0, '8991389730867'],
        [50, '981409130867'],
        [100, '8991389730867'],
      ],
      ['8991389730867'],
    ],
    ['an event with no data', range(2).map((at) => [at, undefined, { type: 'org.gs1.EAN-13' }]), []],
    [
      'a code back after less than 2 s',
      [
        [0, A],
        [50, A],
        [2040, A],
        [2090, A],
      ],
      [A],
    ],
    [
      'a code back after 2 s',
      [
        [0, A],
        [50, A],
        [2050, A],
        [2100, A],
      ],
      [A, A],
    ],
    [
      'another code with no pause',
      [
        [0, A],
        [30, A],
        [60, B],
        [90, B],
      ],
      [A, B],
    ],
    ['a code outside the frame', range(4).map((at) => [at, A, { cornerPoints: [{ x: 100, y: 20 }] }]), []],
    ['a code inside the frame', range(2).map((at) => [at, A, { cornerPoints: [{ x: 100, y: 200 }] }]), [A]],
    [
      'the price barcode under a Japanese ISBN',
      range(4).map((at) => [at, at % 2 ? '1920081045006' : '9784873113685']),
      ['9784873113685'],
    ],
  ])('%s', (_, reads, scans) => expect(scansOf(reads)).toEqual(scans));

  test('a code still in view when the camera comes back is not counted again', () => {
    const gate = createReadGate();
    scansOf(
      [
        [0, A],
        [50, A],
      ],
      gate,
    );
    gate.resume(60_000);
    expect(
      scansOf(
        [
          [60_500, A],
          [60_550, A],
        ],
        gate,
      ),
    ).toEqual([]);
  });
});

describe('a keyboard-style scanner', () => {
  function entriesOf(codes, clearingWorks) {
    const buffer = createKeyBuffer();
    const entries = [];
    let field = '';
    for (const code of codes) {
      for (const key of code) buffer.see((field += key));
      // Android can report one Enter twice.
      for (let turn = 0; turn < 2; turn += 1)
        if (buffer.take((entry) => [A, B].includes(entry) && entries.push(entry)) && clearingWorks)
          field = '';
    }
    return entries;
  }

  test.each([true, false])(
    'loses no code around repeats and bad reads (the field clears in time: %s)',
    (clearingWorks) => {
      expect(entriesOf([A, A, '12345', B, 'junk', '999', A], clearingWorks)).toEqual([A, A, B, A]);
    },
  );

  test('a refused entry can be finished by hand', () =>
    expect(entriesOf([A.slice(0, 11), A.slice(11)], true)).toEqual([A]));
});

describe('a pasted list', () => {
  test.each([
    `${A}\n${B}`,
    `${A}\r\n\r\n${B}\r\n`,
    `${A}\r${B}`,
    `${A}, ${B}`,
    `${A};${B};`,
    `${A}\t${B}`,
    `${A} ${B}`,
    `\ufeffBarcodes\nUPC,\n"${A}",\n="${B}"`,
    `Stock take 2027\n\n4 012345 678901\n36000291452`,
    `'${A}\n${B}.0`,
  ])('%j gives both codes', (text) => {
    expect(parseCodeList(text)).toMatchObject({ codes: [{ code: A }, { code: B }], bad: [] });
  });

  test('each bad line is named with its own reason', () => {
    expect(
      parseCodeList(`UPC\n8.85909E+11\n${A}\n\n4012345678902\n123\nn/a\n8,85909E+11`).bad.map(
        ({ line, reason }) => [line, reason],
      ),
    ).toEqual([
      [2, 'scientific'],
      [5, 'check_digit'],
      [6, 'length'],
      [7, 'characters'],
      [8, 'scientific'],
    ]);
  });

  test('5,000 codes pass and 5,001 are refused', () => {
    const list = (count) => parseCodeList(range(count).map(seriesCode).join('\n'));
    expect([list(5000).codes.length, list(5001)]).toEqual([5000, { ok: false }]);
  });
});
