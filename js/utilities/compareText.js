/** Orders two texts for the device's locale. On Hermes, localeCompare constructs a collator for every comparison. */
export const compareText = new Intl.Collator().compare;
