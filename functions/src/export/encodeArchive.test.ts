import { encodeArchive } from './encodeArchive';

test('the largest accepted archive fits a response of 32 MB', () => {
  expect(encodeArchive(new Uint8Array(23_250_000)).length).toBe(31_000_000);
});

test('an archive one byte larger is refused', () => {
  expect(() => encodeArchive(new Uint8Array(23_250_001))).toThrow(
    expect.objectContaining({ code: 'settings/export-too-large' }),
  );
});
