import {parsePhoneNumberFromString} from 'libphonenumber-js/min';

/** Returns the E.164 number `phone` in groups: "+96555123456" gives "+965 5512 3456". */
export function formatPhone(phone: string): string {
  const number = parsePhoneNumberFromString(phone);
  // libphonenumber groups Kuwaiti mobile numbers as 3 and 5 digits; people write 4 and 4.
  if (number?.countryCallingCode === '965') {
    return `+965 ${number.nationalNumber.slice(0, 4)} ${number.nationalNumber.slice(4)}`;
  }
  return number?.formatInternational() ?? phone;
}
