import {randomInt} from 'node:crypto';
import {CODE_ALPHABET, CODE_LENGTH} from '../domain/codes.js';

export function generateCode() {
  return Array.from({length: CODE_LENGTH}, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}
