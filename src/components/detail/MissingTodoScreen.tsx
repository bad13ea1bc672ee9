import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { detailStrings } from '@/constants/strings/detail';
import { shellStrings } from '@/constants/strings/shell';

export function MissingTodoScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader />
      <ScreenScrollView>
        <EmptyState
          icon="text-box-remove-outline"
          title={detailStrings.missingTitle}
          message={detailStrings.missingMessage}
        >
          <Button label={shellStrings.goToToday} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
