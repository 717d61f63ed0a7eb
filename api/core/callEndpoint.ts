import { httpsCallable } from 'firebase/functions';
import type * as z from 'zod';

import type { Endpoint } from '@/domain/endpoint';
import type { Backend } from '@/services/backend/types';

import { REQUEST_TIMEOUT_MS, sendRequest } from './requests';

export async function callEndpoint<Input extends z.ZodType, Output extends z.ZodType>(
  backend: Backend,
  endpoint: Endpoint<Input, Output>,
  input: z.input<Input>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<z.output<Output>> {
  const callFunction = httpsCallable(backend.functions, endpoint.name, { timeout: timeoutMs });
  const response = await sendRequest(() => callFunction(input), timeoutMs);
  return endpoint.output.parse(response.data);
}
