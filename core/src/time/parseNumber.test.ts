import { parseCount, parseDecimal } from './parseNumber';

describe('parseCount', () => {
  it.each(['3', ' 03 ', '3.0', '3,00'])('parses %j', (text) => {
    expect(parseCount(text)).toBe(3);
  });

  it.each(['', '-1', '2.5', '1,000', '1e3', 'three'])('rejects %j', (text) => {
    expect(parseCount(text)).toBeNull();
  });
});

describe('parseDecimal', () => {
  it.each(['1752.6', '1752,60', '1,752.6', '1.752,6', '1 752,6', "1'752.6"])('parses %j', (text) => {
    expect(parseDecimal(text)).toBe(1752.6);
  });

  it.each(['', ',', '-1', '1.752.6', 'NaN'])('rejects %j', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});
