interface MapDestination {
  /** The venue's name and address, which the map app searches for when there is no pin. */
  description: string;
  lat: number | null;
  lng: number | null;
}

/** Returns the URL that opens `destination` in the map app of `platform`. */
export function buildMapUrl(platform: string, {description, lat, lng}: MapDestination): string {
  // A geo URI ends its label at the first parenthesis, which encodeURIComponent leaves as it is.
  const query = encodeURIComponent(description).replace(/\(/g, '%28').replace(/\)/g, '%29');
  const hasPin = lat !== null && lng !== null;
  if (platform === 'android') {
    return hasPin ? `geo:0,0?q=${lat},${lng}(${query})` : `geo:0,0?q=${query}`;
  }
  const url = `https://maps.apple.com/?q=${query}`;
  return hasPin ? `${url}&ll=${lat},${lng}` : url;
}
