import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { syncStrings } from '@/constants/strings/sync';
import { useAdapters } from '@/hooks/useServices';

import { SyncStatusCard } from './SyncStatusCard';

export function SyncCard(): ReactNode {
  const { url, identity } = useAdapters().relay;
  return url === undefined ? (
    <Notice
      icon="cellphone-check"
      tone="neutral"
      title={syncStrings.localOnlyTitle}
      message={syncStrings.localOnlyMessage}
    />
  ) : (
    <SyncStatusCard provider={identity.provider} />
  );
}
