import { findImei, getImeiError, normalizeImei } from './imei';

it.each([
  '99 000000 000101 8',
  '99-000000-000101-8',
  '99–000000–000101–8',
  ' 990000000001018\n',
  'IMEI: 990000000001018',
  '\u202A990000000001018\u202C',
  '９９０００００００００１０１８',
])('normalizes %p', (text) => {
  expect(normalizeImei(text)).toBe('990000000001018');
});

it.each([
  ['a leading zero', '012345000000120'],
  ['a wrong check digit', '990000000001019'],
])('accepts an IMEI with %s', (_description, imei) => {
  expect(getImeiError(imei)).toBeUndefined();
});

it.each([
  ['99000000000101', 'The device ID has 15 digits. You entered 14.'],
  ['9900000000010188', 'The device ID has 15 digits. You entered 16.'],
  ['99O000000001018', 'The device ID has only digits.'],
])('names the fault in %p', (text, expectedMessage) => {
  expect(getImeiError(text)).toBe(expectedMessage);
});

it.each([
  '990000000001018',
  'IMEI:990000000001018;SN:AB12345',
  'SN:123456789012345;IMEI=990000000001018',
  '{"imsi":"262011234567890","imei":"990000000001018"}',
  'https://example.com/activate/990000000001018',
])('finds the IMEI in the barcode %p', (text) => {
  expect(findImei(text)).toBe('990000000001018');
});

it.each([
  '89990000000000123456',
  'IMEI:9900000000010181',
  'IMSI:262011234567890',
  '990000000001018,990000000001026',
])('finds no IMEI in the barcode %p', (text) => {
  expect(findImei(text)).toBeNull();
});
