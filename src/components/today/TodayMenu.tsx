import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { SheetRow } from '@/components/ui/SheetRow';
import { todayStrings } from '@/constants/strings/today';
import { useTodoActions } from '@/hooks/useTodoActions';
import { openAllTodos } from '@/navigation/searchRoute';

export function TodayMenu({ overdueCount }: { overdueCount: number }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { moveOverdueToToday } = useTodoActions();

  function renderCommand(icon: IconName, label: string, runCommand: () => unknown): ReactNode {
    const handlePress = (): void => {
      setIsOpen(false);
      runCommand();
    };
    return <SheetRow label={label} leading={<IconTile icon={icon} />} onPress={handlePress} />;
  }

  return (
    <>
      <IconButton label={todayStrings.menu} icon="dots-horizontal" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={todayStrings.title} onClose={() => setIsOpen(false)}>
          <View>
            {overdueCount > 0 &&
              renderCommand('calendar-arrow-right', todayStrings.formatMoveOverdue(overdueCount), () =>
                moveOverdueToToday(overdueCount),
              )}
            {renderCommand('format-list-bulleted', todayStrings.allTodos, openAllTodos)}
            {renderCommand('image-outline', todayStrings.makeWallpaper, () => router.navigate('/wallpaper'))}
            {renderCommand('label-outline', todayStrings.editCategories, () => router.navigate('/categories'))}
          </View>
        </Sheet>
      )}
    </>
  );
}
