export type PortalTab = 'progress' | 'changes' | 'invoices';

export const portalTabUrl = (portalUrl: string, tab: PortalTab): string => `${portalUrl}?tab=${tab}`;
