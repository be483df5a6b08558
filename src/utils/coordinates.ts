/** Reads coordinates from text or a map link that a user pasted. */
import type {Coordinates} from '../components/map/mapGeometry';
import {cleanText, convertToLatinDigits} from './text';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const SECONDS = String.raw`(${NUMBER})\s*(?:["″”]|'')?`;
const MINUTES = String.raw`(${NUMBER})\s*['′’]\s*(?:${SECONDS})?`;
// Captures the degrees, minutes, seconds and hemisphere.
const ANGLE = String.raw`([+-]?${NUMBER})(?:\s*[°º]\s*(?:${MINUTES})?)?(?:\s*([NSEW]))?`;
const ANGLE_PAIR = new RegExp(String.raw`^\(?${ANGLE}[\s,;]+${ANGLE}\)?$`);

const LINK = /https?:\/\/|^geo:|^[\w.-]+\.[a-z]{2,}\//i;

// In order of preference: a place's own coordinates come before the viewport's centre.
const LINK_PATTERNS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/g,
  /[?&](?:coordinate|q|query|destination|daddr)=(?:loc:)?([^&#(]+)/g,
  /\/(?:place|search|dir\/[^/]*)\/([^/?]+)/g,
  /[?&]ll=([^&#]+)/g,
  /^geo:([^?;]+)/g,
  /[?&]center=([^&#]+)/g,
  // The viewport of a directions link is centred between its ends, far from the venue.
  /^(?!.*\/dir\/).*@(-?[\d.]+),(-?[\d.]+)/g,
];

function decodePercentEscapes(text: string) {
  return text.replace(/(%[\da-f]{2})+/gi, escapes => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      // A truncated UTF-8 sequence in a place name does not affect the coordinates.
      return escapes;
    }
  });
}

function normalizeText(text: string) {
  return convertToLatinDigits(cleanText(decodePercentEscapes(text)))
    .replace(/\s+/g, ' ')
    .replace(/٫/g, '.')
    .replace(/،/g, ',');
}

function convertToDegrees([degrees = '', minutes = '0', seconds = '0', hemisphere]: string[]) {
  if (Number(minutes) >= 60 || Number(seconds) > 60) {
    return NaN;
  }
  const magnitude = Math.abs(Number(degrees)) + Number(minutes) / 60 + Number(seconds) / 3600;
  const isNegative = degrees.startsWith('-') || hemisphere === 'S' || hemisphere === 'W';
  return isNegative ? -magnitude : magnitude;
}

function parseAnglePair(text: string): Coordinates | null {
  const match = text
    .trim()
    .toUpperCase()
    .replace(/شمال[ًا]*/, 'N')
    .replace(/شرق[ًا]*/, 'E')
    // "N29.3 E48.1" becomes "29.3N 48.1E".
    .replace(/^([NS]) ?(.+?)[ ,]+([EW]) ?(.+)$/, '$2$1 $4$3')
    // "29,3 48,1" becomes "29.3 48.1".
    .replace(/^(\d+),(\d+)[ ,;]+(\d+),(\d+)$/, '$1.$2 $3.$4')
    .match(ANGLE_PAIR);
  if (!match) {
    return null;
  }
  const firstAngle = convertToDegrees(match.slice(1, 5));
  const secondAngle = convertToDegrees(match.slice(5));
  if (Number.isNaN(firstAngle) || Number.isNaN(secondAngle)) {
    return null;
  }
  const isLongitudeFirst = match[4] === 'E' || match[4] === 'W';
  return isLongitudeFirst
    ? {lat: secondAngle, lng: firstAngle}
    : {lat: firstAngle, lng: secondAngle};
}

function parseLink(link: string) {
  const spacedLink = link.replace(/\+/g, ' ');
  // A Google link lists previously viewed places before the current one.
  const matches = LINK_PATTERNS.flatMap(pattern => [...spacedLink.matchAll(pattern)].reverse());
  return matches.map(match => parseAnglePair(match.slice(1).join(','))).find(Boolean) ?? null;
}

export function isLink(text: string): boolean {
  return LINK.test(normalizeText(text));
}

/** Returns null if `text` holds no coordinates. It does not check their range. */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = normalizeText(text);
  return isLink(text) ? parseLink(normalizedText) : parseAnglePair(normalizedText);
}
