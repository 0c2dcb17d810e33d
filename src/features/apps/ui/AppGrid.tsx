import { openBrowserAsync } from 'expo-web-browser';
import { StyleSheet } from 'react-native';
import { getMicroAppHost, type MicroApp } from '@domain/microApps';
import { useFlags, useMicroApps } from '@/features/remote-config';
import { useStackNavigation } from '@/shared/navigation/routes';
import { requestConfirmation, Row, SectionHeading } from '@/shared/ui';
import { AppTile } from './AppTile';

const UPCOMING_APPS = [
  {
    flag: 'pollsTile',
    icon: 'stats-chart-outline',
    name: 'Polls',
    description: 'Polls, Q&As and surveys',
  },
  {
    flag: 'boardsTile',
    icon: 'albums-outline',
    name: 'Boards',
    description: 'Plan projects together',
  },
  {
    flag: 'docsTile',
    icon: 'document-text-outline',
    name: 'Docs',
    description: 'Write side by side',
  },
  {
    flag: 'wikisTile',
    icon: 'library-outline',
    name: 'Wikis',
    description: 'Keep what the group knows',
  },
  {
    flag: 'paidGroupTile',
    icon: 'card-outline',
    name: 'Paid group',
    description: 'Charge for membership',
  },
] as const;

function confirmOpening(app: MicroApp): void {
  requestConfirmation({
    title: `Open ${app.name}?`,
    text: `It is run by ${getMicroAppHost(app)}, not by Tagora, and has its own terms. We pass on nothing about you or your groups.`,
    confirmLabel: 'Open in browser',
    onConfirm: () => openBrowserAsync(app.url),
  });
}

export function AppGrid({ groupId }: { groupId: string }) {
  const navigation = useStackNavigation();
  const flags = useFlags();
  const { apps } = useMicroApps();
  const upcomingApps = UPCOMING_APPS.filter(({ flag }) => flags[flag]);
  return (
    <>
      <Row wrap gap={0} style={styles.grid}>
        <AppTile
          icon="briefcase"
          name="Gigs"
          description="Find people and work in this group"
          onPress={() => navigation.navigate('Gigs', { groupId })}
        />
        <AppTile
          icon="calendar"
          name="Events"
          description="Linked groups for attendees and speakers"
          onPress={() => navigation.navigate('Events', { groupId })}
        />
      </Row>
      {apps.length > 0 && <SectionHeading>From third parties</SectionHeading>}
      {apps.length > 0 && (
        <Row wrap gap={0} style={styles.grid}>
          {apps.map((app) => (
            <AppTile
              key={app.url}
              icon="open-outline"
              {...app}
              onPress={() => confirmOpening(app)}
            />
          ))}
        </Row>
      )}
      {upcomingApps.length > 0 && <SectionHeading>On the way</SectionHeading>}
      <Row wrap gap={0} style={styles.grid}>
        {upcomingApps.map((app) => (
          <AppTile key={app.flag} {...app} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch', justifyContent: 'space-between', rowGap: 12 },
});
