import * as z from 'zod';

import type {Coordinates} from '../../components/map/mapGeometry';
import {i18next} from '../../i18n';
import {isLink, parseCoordinates} from '../coordinates';
import {buildTextSchema} from './fields';

const MAX_LINK_LENGTH = 4000;

/** Uses the server's bounding box, so the map preview never shows a pin that cannot be saved. */
function isInKuwait({lat, lng}: Coordinates) {
  return lat >= 28.5 && lat <= 30.11 && lng >= 46.55 && lng <= 48.8;
}

function getErrorCause(text: string, pin: Coordinates | null) {
  if (!pin) {
    return isLink(text) ? 'linkWithoutCoordinates' : 'unreadable';
  }
  return isInKuwait({lat: pin.lng, lng: pin.lat}) ? 'swapped' : 'outsideKuwait';
}

/** Gives the coordinates in a pasted text or map link, or null for an empty field. */
export const pinSchema = buildTextSchema(MAX_LINK_LENGTH).transform((text, context) => {
  if (!text) {
    return null;
  }
  const pin = parseCoordinates(text);
  if (pin && isInKuwait(pin)) {
    return pin;
  }
  context.addIssue(i18next.t(`catalogEditor.pin.${getErrorCause(text, pin)}`));
  return z.NEVER;
});
