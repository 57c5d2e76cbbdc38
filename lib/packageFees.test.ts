import { type ArrivedPackage, describeFeeTerms } from './packageFees';

const FEE_FIELDS = { currency: 'USD', dailyStorageFee: '1.00', freeStorageEndDate: '2027-01-23' };

it.each([
  { feeDate: '2027-01-10', today: '2027-01-23', expected: 'Free storage until Jan 23' },
  { feeDate: '2027-01-25', today: '2027-01-25', expected: 'Storage adds US$1.00 a day' },
  { feeDate: '2027-01-25', today: '2027-01-26', expected: 'as of Jan 25, plus US$1.00 a day' },
  { feeDate: '2027-01-10', today: '2027-01-26', expected: 'as of Jan 23, plus US$1.00 a day' },
])('describes a fee from $feeDate on $today as "$expected"', ({ feeDate, today, expected }) => {
  expect(describeFeeTerms({ ...FEE_FIELDS, feeDate } as ArrivedPackage, today)).toBe(expected);
});

it('names no daily rate when storage is free', () => {
  const arrivedPackage = { ...FEE_FIELDS, feeDate: '2027-01-10', dailyStorageFee: '0.00' } as ArrivedPackage;

  expect(describeFeeTerms(arrivedPackage, '2027-01-26')).toBe('No storage fee');
});
