const POSTCODE_WITH_COUNTRY = /^([A-Z\d -]{2,10}?)\s*(?:,\s*([A-Z]{2}))?$/;

/** Formats that identify their country, and that the geocoder may know only by their first part. */
const TWO_PART_FORMATS = [
  { countryCode: 'GB', separator: ' ', pattern: /^([A-Z]{1,2}\d[A-Z\d]?)\s*(\d[A-Z]{2})$/ },
  { countryCode: 'CA', separator: ' ', pattern: /^([A-Z]\d[A-Z])\s*(\d[A-Z]\d)$/ },
  { countryCode: 'US', separator: '-', pattern: /^(\d{5})-(\d{4})$/ },
];

/**
 * Lists the values of the geocoder's `zip` parameter to try for `query`, most specific first.
 * The country comes from the format, then a suffix such as ", FR", then `regionCode`.
 * The list is empty if `query` is not a postcode or its country is unknown.
 */
export function listZipParameters(query: string, regionCode: string | null): string[] {
  const [, postcode = '', typedCountryCode] = POSTCODE_WITH_COUNTRY.exec(query.toUpperCase()) ?? [];
  if (!/\d/.test(postcode)) return [];

  for (const { countryCode, separator, pattern } of TWO_PART_FORMATS) {
    const [, firstPart, secondPart] = pattern.exec(postcode) ?? [];
    if (firstPart) {
      return [
        `${firstPart}${separator}${secondPart},${countryCode}`,
        `${firstPart},${countryCode}`,
      ];
    }
  }
  const countryCode = typedCountryCode ?? regionCode;
  return countryCode ? [`${postcode},${countryCode}`] : [];
}
