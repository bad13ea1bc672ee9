import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RemindersRow } from '@/components/reminders/RemindersRow';
import { AppearanceRow } from '@/components/settings/AppearanceRow';
import { CategoriesRow } from '@/components/settings/CategoriesRow';
import { WeekStartRow } from '@/components/settings/WeekStartRow';
import { SyncCard } from '@/components/sync/SyncCard';
import { RecentlyDeletedRow } from '@/components/trash/RecentlyDeletedRow';
import { CardList } from '@/components/ui/Card';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TabHeader } from '@/components/ui/TabHeader';
import { settingsStrings } from '@/constants/strings/settings';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title={settingsStrings.title} />
      <ScreenScrollView>
        <SyncCard />
        <SectionHeader title={settingsStrings.planning} />
        <CardList>
          <CategoriesRow />
          <WeekStartRow />
          <RemindersRow />
        </CardList>
        <SectionHeader title={settingsStrings.look} />
        <CardList>
          <AppearanceRow />
          <NavigationRow
            icon="image-outline"
            label={settingsStrings.wallpaper}
            onPress={() => router.navigate('/wallpaper')}
          />
          <NavigationRow
            icon="widgets-outline"
            label={settingsStrings.widget}
            onPress={() => router.navigate('/add-widget')}
          />
        </CardList>
        <SectionHeader title={settingsStrings.data} />
        <CardList>
          <NavigationRow
            icon="tray-arrow-up"
            label={settingsStrings.backup}
            onPress={() => router.navigate('/backup')}
          />
          <RecentlyDeletedRow />
          <NavigationRow
            icon="shield-check-outline"
            label={settingsStrings.about}
            onPress={() => router.navigate('/about')}
          />
        </CardList>
      </ScreenScrollView>
    </Screen>
  );
}
