import {base, en, Faker} from '@faker-js/faker';

/** Returns the random source of the generators. One seed gives the same data on the same day. */
export function createFaker(seed) {
  return new Faker({locale: [en, base], seed});
}
