import type {ContactChannel} from '../services/generated/models';
import {formatPhone} from './phone';
import {isolateDirection} from './text';

/** Returns a stored phone or e-mail as text that keeps its order inside Arabic. */
export function formatContact(channel: ContactChannel, destination: string): string {
  return isolateDirection(channel === 'phone' ? formatPhone(destination) : destination);
}
