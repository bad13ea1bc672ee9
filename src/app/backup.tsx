import type { ReactNode } from 'react';

import { BackupSteps } from '@/components/backup/BackupSteps';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { settingsStrings } from '@/constants/strings/settings';

export default function BackupScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title={settingsStrings.backup} />
      <BackupSteps />
    </Screen>
  );
}
