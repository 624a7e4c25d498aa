export const MONTHS_PER_YEAR = 12;

/** Compares the yearly offer with twelve monthly payments. It rounds down, so that the saving is never overstated. */
export function getYearlySavingPercent(offers) {
  const [monthlyOffer, yearlyOffer] = ['month', 'year'].map(period => offers.find(offer => offer.period === period));
  if (!monthlyOffer || !yearlyOffer) {
    return 0;
  }
  const fullPrice = monthlyOffer.price * MONTHS_PER_YEAR;
  return yearlyOffer.price < fullPrice ? Math.floor((100 * (fullPrice - yearlyOffer.price)) / fullPrice) : 0;
}
