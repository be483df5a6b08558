/** The credits of THIRD_PARTY_NOTICES.md. Names and licence titles are not translated. */
export const NOTICES = [
  {
    subject: 'fonts',
    credits: ['© 2020 The Poppins Project Authors', '© 2015 The Vazirmatn Project Authors'],
    license: 'SIL Open Font License 1.1',
    licenseUrl: 'https://openfontlicense.org',
  },
  {
    subject: 'illustrations',
    credits: ['Fluent Emoji 3D, © Microsoft Corporation'],
    license: 'MIT License',
    licenseUrl: 'https://opensource.org/license/mit',
  },
  {
    subject: 'map',
    credits: ['© OpenStreetMap contributors', 'Natural Earth 10m, public domain'],
    license: 'Open Database License 1.0',
    licenseUrl: 'https://opendatacommons.org/licenses/odbl/1-0/',
  },
  {
    subject: 'areas',
    credits: ["Who's On First, Quattroshapes and GeoNames"],
    license: 'Creative Commons Attribution',
    licenseUrl: 'https://creativecommons.org/licenses/by/4.0/',
  },
  {
    subject: 'template',
    credits: ['© 2018 react-native-community'],
    license: 'MIT License',
    licenseUrl: 'https://opensource.org/license/mit',
  },
] as const;
