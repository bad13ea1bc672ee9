export type { SyncRecord } from '@/api/generated/types.gen';
