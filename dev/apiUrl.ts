/** The end-to-end tests set `dev.apiUrl`, because each of their workers has its own server. */
export const API_URL =
  localStorage.getItem('dev.apiUrl') ?? process.env.API_URL ?? 'http://127.0.0.1:8000';
