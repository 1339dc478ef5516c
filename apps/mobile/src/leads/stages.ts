import type { Lead, LeadStage } from '@crm/domain/people/leads';
import type { Tone } from '@/theme/tokens';

export const stageLooks: Record<LeadStage, { label: string; tone: Tone }> = {
  new: { label: 'New', tone: 'purple' },
  contacted: { label: 'Contacted', tone: 'cyan' },
  estimate_sent: { label: 'Estimate sent', tone: 'info' },
  won: { label: 'Won', tone: 'success' },
  lost: { label: 'Lost', tone: 'neutral' },
};

export const isOpenLead = ({ stage }: Lead): boolean => stage !== 'won' && stage !== 'lost';
