import Big from 'big.js';
import { z } from 'zod';

import { withErrorCode } from './errors';
import { normalizeTypedInput } from './text';

export type DecimalSeparator = '.' | ',';
type ParsedAmount = { amount: string } | { error: 'invalid-amount' | 'ambiguous-amount' };

const MAX_INPUT_LENGTH = 24;
const PLAIN_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
// Groups of three, or Indian groups of two that end in a three, then a fraction after another separator.
const GROUPED_NUMBER = /^([1-9]\d{0,2}([., '])(?:(?:\d{3}\2)*|(?:\d{2}\2)+)\d{3})(?:(?!\2)[.,](\d*))?$/;

function toAmount(integerPart: string = '', fractionPart: string = ''): ParsedAmount {
  return { amount: new Big(`0${integerPart.replace(/\D/g, '')}.${fractionPart}0`).toFixed() };
}

/**
 * Reads a non-negative amount in any common notation. `decimalSeparator` is the interface language's, and
 * matters only when one separator precedes exactly three digits, as in `1.005`.
 */
export function parseAmount(input: string, decimalSeparator: DecimalSeparator): ParsedAmount {
  if (input.length > MAX_INPUT_LENGTH) return { error: 'invalid-amount' };
  const text = normalizeTypedInput(input)
    .replace(/٫/g, decimalSeparator)
    .replace(/،/g, ',')
    .replace(/[٬’]/g, "'");
  const plain = /\d/.test(text) ? PLAIN_NUMBER.exec(text) : null;
  const grouped = GROUPED_NUMBER.exec(text);

  if (plain && grouped && grouped[2] === decimalSeparator) {
    // Few people write one and a half as 1.500, while many write fifteen hundred that way.
    return text.endsWith('0') ? { error: 'ambiguous-amount' } : toAmount(plain[1], plain[2]);
  }
  if (grouped) return toAmount(grouped[1], grouped[3]);
  return plain ? toAmount(plain[1], plain[2]) : { error: 'invalid-amount' };
}

export const typedCountSchema = z
  .string()
  .transform(normalizeTypedInput)
  .refine((text) => /^\d{1,4}$/.test(text), withErrorCode('invalid-count'))
  .transform(Number);
