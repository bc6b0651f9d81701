import { parseCoordinates } from '@/domain/location';

test.each([
  ['52.06, -2.72', 52.06, -2.72],
  ['52.06,-2.72', 52.06, -2.72],
  ['(52.056398, -2.715974)', 52.06, -2.72],
  ['52,06 −2,72', 52.06, -2.72],
  ['52,06, 2,72', 52.06, 2.72],
  ['52.056° N, 2.716° W', 52.06, -2.72],
  ['31.96s 115.86e', -31.96, 115.86],
])('"%s" is latitude %d and longitude %d', (text, lat, lon) => {
  expect(parseCoordinates(text)).toEqual({ lat, lon });
});

test.each(['', 'Hereford', '52,06', '114 55', '90210'])('"%s" is not a coordinate pair', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test.each(['115.86, -31.96', '10.0, 181.0'])('"%s" is refused as out of range', (text) => {
  expect(() => parseCoordinates(text)).toThrow('Put the latitude first');
});
