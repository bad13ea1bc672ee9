import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { commonStrings } from '@/constants/strings/common';

interface Props {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailureScreen({ title, message, onRetry }: Props): ReactNode {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState icon="alert-circle-outline" tone="danger" title={title} message={message}>
          <Button label={commonStrings.retry} icon="refresh" onPress={onRetry} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
