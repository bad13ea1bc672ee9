import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { shellStrings } from '@/constants/strings/shell';

export default function UnknownRouteScreen(): ReactNode {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState icon="link-off" title={shellStrings.unknownRouteTitle} message={shellStrings.unknownRouteMessage}>
          <Button label={shellStrings.goToToday} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
