// Each function takes a number whose last character is its check digit.

function getCheckDigit(number: string): number {
  return Number(number.slice(-1));
}

function getSerialDigitsFromRight(number: string): number[] {
  return Array.from(number.slice(0, -1), Number).reverse();
}

/** `weights` repeats over `digits`. */
function computeWeightedSum(digits: number[], weights: number[]): number {
  return digits.reduce((sum, digit, index) => sum + digit * (weights[index % weights.length] ?? 0), 0);
}

/** GS1 modulo 10: USPS, Canada Post and FedEx Ground. */
export function hasGs1CheckDigit(number: string): boolean {
  const sum = computeWeightedSum(getSerialDigitsFromRight(number), [3, 1]);
  return (sum + getCheckDigit(number)) % 10 === 0;
}

/** Weighted modulo 11: FedEx Express. */
export function hasFedExCheckDigit(number: string): boolean {
  const sum = computeWeightedSum(getSerialDigitsFromRight(number), [1, 3, 7]);
  return (sum % 11) % 10 === getCheckDigit(number);
}

/** Luhn: Purolator. */
export function hasLuhnCheckDigit(number: string): boolean {
  const products = getSerialDigitsFromRight(number).map((digit, index) => (index % 2 === 0 ? digit * 2 : digit));
  const sum = products.reduce((total, product) => total + (product > 9 ? product - 9 : product), 0);
  return (sum + getCheckDigit(number)) % 10 === 0;
}

/** Unweighted modulo 7: DHL Express. */
export function hasModulo7CheckDigit(number: string): boolean {
  return Number(number.slice(0, -1)) % 7 === getCheckDigit(number);
}

/** UPS waybill: modulo 10 over the digits after the service letter. */
export function hasUpsWaybillCheckDigit(number: string): boolean {
  const sum = computeWeightedSum(getSerialDigitsFromRight(number.slice(1)), [1, 2]);
  return (sum + getCheckDigit(number)) % 10 === 0;
}
