import { can } from '@crm/domain/permissions';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { MissingRecord } from '@/components/MissingRecord';
import { Screen } from '@/components/Screen';
import { syncNow } from '@/offline/sync';
import { useMember } from '@/session/company';
import { EditJobSheet } from '../components/EditJobSheet';
import { JobTabBar } from '../components/JobTabBar';
import { useClientOf, useJob } from '../hooks/useJobs';
import { jobTabs, overviewTab } from '../tabs';

export function JobScreen() {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  const job = useJob(id);
  const client = useClientOf(job);
  const { role } = useMember();
  const [editing, setEditing] = useState(false);
  if (!job) return <MissingRecord kind="Job" backTo="/jobs" />;

  const tabs = jobTabs.filter(({ permission }) => can(role, permission));
  const { value, Content } = tabs.find((candidate) => candidate.value === tab) ?? overviewTab;
  return (
    <Screen
      title={job.title}
      subtitle={client?.name}
      backTo="/jobs"
      onRefresh={syncNow}
      actions={
        can(role, 'jobs.manage') && (
          <IconButton icon="pencil-outline" label="Edit job" onPress={() => setEditing(true)} />
        )
      }
      toolbar={
        <JobTabBar
          options={tabs.map(({ value, label }) => ({ value, label }))}
          value={value}
          onChange={(next) => router.setParams({ tab: next })}
        />
      }
    >
      <Content job={job} />
      {editing && <EditJobSheet job={job} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
