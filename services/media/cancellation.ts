import { RefusalError } from '@/domain/refusal';

export function assertNotCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new RefusalError('upload_cancelled', 'The upload signal was aborted');
}
