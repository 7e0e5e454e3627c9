// Node has all of Intl and Hermes does not, so code that needs these parts must fail here as on a phone.
const MISSING_CONSTRUCTORS = [
  'PluralRules',
  'DisplayNames',
  'RelativeTimeFormat',
  'Segmenter',
  'ListFormat',
  'Locale',
];

for (const name of MISSING_CONSTRUCTORS) Reflect.deleteProperty(Intl, name);
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
