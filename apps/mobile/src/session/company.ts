// The signed-in member and their company. Screens behind sign-in render only once the mirror is ready.
import { dayIn } from '@crm/domain/calendar';
import type { Day } from '@crm/domain/calendar';
import { defaultSettings } from '@crm/domain/company/records';
import type { Company } from '@crm/domain/company/records';
import type { Member } from '@crm/domain/people/members';
import { useMemo, useSyncExternalStore } from 'react';
import { getRecord, getRecords, useRecord, useRecords } from '@/offline/records';
import { useSession } from './session';
import type { SessionState } from './session';
import { watchClock } from './watch-clock';

const noRecord = { id: '', createdAt: '', updatedAt: '' };

// The blanks cover the moment between signing out and the screens closing.
const blankCompany: Company = {
  ...noRecord,
  ...defaultSettings,
  name: '',
  trade: '',
  currency: 'USD',
  timezone: 'UTC',
};
const blankMember: Member = { ...noRecord, name: '', email: '', phone: null, role: 'field', active: false };

const wholeCompany = (record: Partial<Company> | undefined): Company => ({ ...blankCompany, ...record });
const memberIdOf = ({ identity }: SessionState) => identity?.member?.id;

export const getCompany = (): Company => wholeCompany(getRecords('company')[0]);
export const getMember = (): Member => getRecord('members', memberIdOf(useSession.getState())) ?? blankMember;

export function useCompany(): Company {
  const [record] = useRecords('company');
  return useMemo(() => wholeCompany(record), [record]);
}

export function useMember(): Member {
  return useRecord('members', useSession(memberIdOf)) ?? blankMember;
}

/** Today in the company's time zone. It turns over at midnight. */
export function useToday(): Day {
  const { timezone } = useCompany();
  return useSyncExternalStore(watchClock, () => dayIn(new Date(), timezone));
}
