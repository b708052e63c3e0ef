/** Abbreviations and former or informal names by which users search for a country. */
export const COUNTRY_ALIASES = {
  AE: 'UAE EAU ZEA SAE Dubai Abu Dhabi',
  CD: 'DRC RDC Democratic Republic',
  CI: 'Ivory Coast',
  CN: 'PRC',
  CV: 'Cabo Verde',
  CZ: 'Czech Republic Česká republika ČR',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  KR: 'Republic of Korea 한국',
  MO: 'Macau',
  NL: 'Holland',
  SA: 'KSA',
  SZ: 'Swaziland',
  TL: 'East Timor',
  TR: 'Turkey',
  US: 'USA EEUU EUA United States of America أمريكا',
  ZA: 'RSA',
};
