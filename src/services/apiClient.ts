import axios, {type AxiosRequestConfig} from 'axios';

export type ErrorType<_T> = Error;

export async function sendRequest<T>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<T> {
  const response = await axios.request<T>({...config, ...options});
  return response.data;
}
