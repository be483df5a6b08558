import axios from 'axios';

import type {
  BookingPage,
  BookingResponse,
  Role,
  SignedInResponse,
} from '../../src/services/generated/models';
import {API_URL} from '../apiUrl';
import {restartPreview} from '../device/locale';
import {requestQueryCacheClear} from '../device/queryCache';
import {tokenStorage} from '../device/tokenStorage';

export interface PanelState {
  currentTime: string;
  logins: {name: string; phone: string; gender: string; role: Role}[];
  messages: {channel: string; destination: string; subject: string | null; text: string}[];
}

// A client of its own, so that the offline switch does not affect the panel.
const devClient = axios.create({baseURL: `${API_URL}/dev`});

export async function getPanelState(): Promise<PanelState> {
  return (await devClient.get<PanelState>('/state')).data;
}

export async function advanceClock(advanceMinutes: number): Promise<void> {
  await devClient.post('/clock', {advanceMinutes});
}

export async function resetClock(): Promise<void> {
  await devClient.delete('/clock');
}

async function createToken(phone: string) {
  return (await devClient.post<SignedInResponse>('/sign-in', {phone})).data.token;
}

export async function listUpcomingBookings(phone: string): Promise<BookingResponse[]> {
  const headers = {Authorization: `Bearer ${await createToken(phone)}`};
  return (await axios.get<BookingPage>(`${API_URL}/bookings?tab=upcoming`, {headers})).data.items;
}

export async function signInAs(phone: string): Promise<void> {
  await tokenStorage.saveToken(await createToken(phone));
  requestQueryCacheClear();
  restartPreview();
}
