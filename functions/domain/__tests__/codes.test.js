import {CODE_ALPHABET, codeSchema, formatCode} from '../codes.js';
import {getFieldErrors} from '../fields.js';

describe('codeSchema', () => {
  it.each(['K7MQ2XRD', 'k7mq-2xrd', ' K7MQ 2XRD\n', 'K7MQ\u20132XRD', 'Ｋ７ＭＱ－２ＸＲＤ'])('parses %j', text => {
    expect(codeSchema.parse(text)).toBe('K7MQ2XRD');
  });

  it.each(['', 'K7MQ2XR', 'K7MQ2XRDD', 'K7MQ/XRD'])('rejects %j', text => {
    expect(getFieldErrors(codeSchema.safeParse(text))).toEqual({'': 'invalid-code-format:8'});
  });
});

describe('CODE_ALPHABET', () => {
  it('has no confusable characters', () => {
    expect(CODE_ALPHABET).not.toMatch(/[0O1IL]/);
  });
});

describe('formatCode', () => {
  it('splits a code into two groups', () => {
    expect(formatCode('K7MQ2XRD')).toBe('K7MQ-2XRD');
  });
});
