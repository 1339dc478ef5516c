import { roleLabels } from '@crm/domain/permissions';
import { router } from 'expo-router';
import { attempt } from '@/components/attempt';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { destinationsFor } from '@/navigation/destinations';
import { useRole } from '@/navigation/useRole';
import { useCompany, useMember } from '@/session/company';
import { confirmSignOut } from '@/session/confirm-sign-out';
import { setAppearance, useAppearance } from '@/theme/appearance';
import { ExportCard } from '../components/ExportCard';

const appearances = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen() {
  const role = useRole();
  const member = useMember();
  const company = useCompany();
  const { appearance } = useAppearance();
  const pages = destinationsFor(role).filter(({ group, path }) => group === 'settings' || path === '/team');

  return (
    <Screen title="Settings">
      <Card flush>
        <ListRow
          leading={<Avatar name={member.name} brand />}
          title={member.name}
          subtitle={`${member.email}\n${roleLabels[role]} at ${company.name}`}
        />
      </Card>
      <Card flush>
        {pages.map(({ path, label, about, icon, tone }, index) => (
          <ListRow
            key={path}
            divider={index > 0}
            icon={icon}
            tone={tone}
            title={label}
            subtitle={about}
            onPress={() => router.push(path)}
          />
        ))}
      </Card>
      <Card title="Appearance">
        <Segmented label="Appearance" options={appearances} value={appearance} onChange={setAppearance} />
      </Card>
      <ExportCard />
      <Button label="Sign out" icon="logout" variant="secondary" onPress={() => attempt(confirmSignOut)} />
    </Screen>
  );
}
