import type { Stages } from './area';
import { inCompany } from './context';
import type { CompanyContext, Mode, Work } from './context';
import type { Services } from './services';

export type Open<Context> = <Result>(mode: Mode, work: Work<Context, Result>) => Promise<Result>;

export const stagesOf = <Context>(services: Services, open: Open<Context>): Stages<Context> => ({
  services,
  read: (work) => open('read', work),
  write: (work) => open('write', work),
});

export const companyStages = (services: Services, companyId: string) =>
  stagesOf<CompanyContext>(services, (mode, work) => inCompany(services, companyId, mode, work));
