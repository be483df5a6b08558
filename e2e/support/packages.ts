/** Arranges packages and the bookings that use them. */
import type {APIRequestContext} from '@playwright/test';

import {readJson} from './server';

/** Creates "Sports 5-pack" at 20.000 KWD, or "Yamaa Plus" if `overrides` has a `discountPct`. */
export function createPackage(api: APIRequestContext, overrides = {}) {
  return readJson(api.post('/dev/packages', {data: overrides}));
}

/** Creates a package with `overrides` that the user `userId` bought `ageDays` ago. */
export async function createOwnership(
  api: APIRequestContext,
  userId: string,
  overrides = {},
  ageDays = 0,
) {
  const {id: packageId} = await createPackage(api, overrides);
  return readJson(api.post('/dev/package-ownerships', {data: {userId, packageId, ageDays}}));
}
