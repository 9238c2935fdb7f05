import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatMoney, fromMinor, multiplyMoney, readDecimal, sumMoney, toMinor } from './money';

const options = { seed: 7, numRuns: 300 };
const thousandths = fc.bigInt({ min: 0n, max: 10n ** 15n });
const minor = fc.integer({ min: 0, max: 10 ** 14 });
const decimalOf = (value, mark = '.') => `${value / 1000n}${mark}${String(value % 1000n).padStart(3, '0')}`;

it('rounds a product to the nearest hundredth, and a half up', () => {
  fc.assert(
    fc.property(thousandths, thousandths, (qty, price) => {
      const error = BigInt(multiplyMoney(decimalOf(qty), decimalOf(price)).replace('.', '')) * 10_000n - qty * price;
      expect(error > -5000n && error <= 5000n).toBe(true);
    }),
    options,
  );
  expect([multiplyMoney('1.5', '10.03'), multiplyMoney('1', '1.005'), multiplyMoney('1', '0.004')]).toEqual([
    '15.05',
    '1.01',
    '0.00',
  ]);
});

it('sums and stores amounts without losing a cent', () => {
  fc.assert(
    fc.property(fc.array(minor, { maxLength: 50 }), (amounts) => {
      expect(toMinor(sumMoney(amounts.map((amount) => fromMinor(amount))))).toBe(amounts.reduce((a, b) => a + b, 0));
    }),
    options,
  );
});

it('shows every digit of an amount, with two decimals in every currency', () => {
  fc.assert(
    fc.property(
      minor,
      fc.constantFrom('EUR', 'HUF', 'JPY', 'KWD'),
      fc.constantFrom('en', 'el', 'cs', 'hu'),
      (amount, currency, language) => {
        expect(Number(formatMoney(fromMinor(amount), currency, language).replace(/\D/g, ''))).toBe(amount);
      },
    ),
    options,
  );
});

it('reads a comma as it does a point', () => {
  fc.assert(
    fc.property(thousandths, (value) => {
      expect(readDecimal(decimalOf(value, ','), 3)).toBe(decimalOf(value));
      expect(readDecimal(` ${decimalOf(value)} `, 3)).toBe(decimalOf(value));
    }),
    options,
  );
});

it.each([
  ['1 500,5', '1500.50'],
  ['1\u00a0500', '1500.00'],
  ['1,500.25', '1500.25'],
  ['1.500,25', '1500.25'],
  ['1.500.000', '1500000.00'],
  [',5', '0.50'],
  ['007', '7.00'],
  ...['', ',', '-1', '1e3', '1.2345', '1,2,3', '15 00', '1.500.00'].map((typed) => [typed, null]),
])('reads %j as %j', (typed, read) => expect(readDecimal(typed, 2)).toBe(read));
