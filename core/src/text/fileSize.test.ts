import { assertFileSize } from './fileSize';

describe('assertFileSize', () => {
  it('accepts a file at the limit', () => {
    expect(() => assertFileSize(2_000_000, 2_000_000)).not.toThrow();
  });

  it('states the size and the limit', () => {
    expect(() => assertFileSize(2_000_001, 2_000_000)).toThrow('too large: 2.1 MB. The limit is 2 MB.');
  });
});
