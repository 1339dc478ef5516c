// Who may make each call. It repeats the role table on purpose, and reads nothing from it or from an
// endpoint's `access`, so that a mistake in either fails a test.
import type { EndpointName } from '@crm/contract/table';
import type { Role } from '@crm/domain/permissions';

/** "own" is a member's own leads and records, and the jobs that they sold or are assigned to. */
type Reach = 'all' | 'own' | 'none';

export interface Rule {
  who: Record<Role, Reach> | 'anyone' | 'link holder' | 'any user';
  /** A list, a batch or a call about no record succeeds without what is out of reach. Other calls are refused. */
  skipsWhatIsForeign: boolean;
}

const who = (manager: Reach, sales: Reach, field: Reach) => ({
  owner: 'all' as const,
  manager,
  sales,
  field,
});

const owner = who('none', 'none', 'none');
const office = who('all', 'none', 'none');
const sellers = who('all', 'all', 'none');
const sellersOwn = who('all', 'own', 'none');
const crewsOwn = who('all', 'own', 'own');
const members = who('all', 'all', 'all');
const fieldsOwn = who('all', 'all', 'own');

const rules =
  (skipsWhatIsForeign: boolean) =>
  <Name extends EndpointName>(who: Rule['who'], ...names: Name[]) =>
    Object.fromEntries(names.map((name) => [name, { who, skipsWhatIsForeign }])) as Record<Name, Rule>;

const [refusing, skipping] = [rules(false), rules(true)];

export const whoMay: Record<EndpointName, Rule> = {
  ...skipping('anyone', 'health', 'getSignUpPolicy', 'signUp', 'signIn', 'refresh', 'signOut'),
  ...skipping('anyone', 'getInvitation', 'acceptInvite', 'requestPasswordReset', 'resetPassword'),
  ...skipping('any user', 'getIdentity', 'createCompany'),

  ...skipping(members, 'getCompany', 'listMembers', 'getTransports', 'listInbox', 'markInboxRead', 'sync'),
  ...skipping(members, 'uploadMedia', 'linkMedia'),
  ...refusing(crewsOwn, 'getMedia'),
  ...refusing(office, 'updateCompany', 'updateMember'),
  ...skipping(office, 'getDashboard'),
  ...skipping(owner, 'createInvite', 'listInvites', 'getCompanyExportUrl'),
  ...refusing(owner, 'deleteInvite', 'refundPayment'),
  ...skipping(
    owner,
    'getPaymentAccount',
    'setPaymentAccount',
    'getAccounting',
    'setAccounting',
    'listSyncLog',
  ),
  ...skipping(owner, 'downloadAccountingFile', 'uploadAccountingFile'),
  ...skipping(owner, 'pushToAccounting', 'pullFromAccounting'),

  ...skipping(sellersOwn, 'listLeads', 'listEstimates', 'listNotifications'),
  ...refusing(sellersOwn, 'getLead', 'putLead', 'retryNotification'),
  ...skipping(fieldsOwn, 'listClients'),
  ...refusing(fieldsOwn, 'getClient'),
  ...refusing(sellers, 'putClient', 'deleteClient'),

  ...skipping(sellers, 'listItems', 'listTemplates'),
  ...refusing(sellers, 'getItem', 'getTemplate', 'putTemplate', 'deleteTemplate'),
  ...refusing(office, 'putItem', 'putBundle'),
  ...skipping(office, 'changePrices', 'editInBulk', 'renameCategory', 'listStarters', 'installStarter'),
  ...skipping(office, 'previewImport', 'importPricebook', 'exportPricebook'),

  ...refusing(sellersOwn, 'getEstimate', 'putEstimate', 'deleteEstimate', 'sendEstimate', 'extendEstimate'),
  ...refusing(sellersOwn, 'withdrawEstimate', 'revokeEstimateLink', 'acceptEstimate', 'listRevisions'),
  ...refusing(sellersOwn, 'getEstimatePdf', 'getEstimatePdfUrl', 'getEstimatePreviewUrl'),

  ...skipping(crewsOwn, 'listJobs', 'listChangeOrders', 'listVisits', 'listTasks', 'listPhotos'),
  ...skipping(crewsOwn, 'listDocuments', 'listExpenses', 'listTimeEntries'),
  ...refusing(crewsOwn, 'getJob', 'getChangeOrder', 'getVisit', 'getTask', 'getPhoto', 'getDocument'),
  ...refusing(crewsOwn, 'putTask', 'putPhoto', 'deletePhoto', 'clockIn', 'clockOut'),
  ...refusing(crewsOwn, 'getExpense', 'putExpense', 'deleteExpense'),
  ...refusing(sellersOwn, 'revokePortalLink', 'putVisit', 'deleteVisit', 'deleteTask'),
  ...refusing(sellersOwn, 'putDocument', 'deleteDocument'),
  ...refusing(sellersOwn, 'putChangeOrder', 'deleteChangeOrder', 'sendChangeOrder', 'withdrawChangeOrder'),
  ...refusing(office, 'updateJob', 'billMilestone', 'getJobProfit', 'putTimeEntry', 'removeTimeEntry'),

  ...skipping(office, 'listInvoices'),
  ...refusing(office, 'getInvoice', 'getInvoicePdf', 'getInvoicePdfUrl', 'remindInvoice', 'voidInvoice'),
  ...refusing(office, 'recordPayment', 'reversePayment'),

  ...refusing(
    'link holder',
    'getPortal',
    'getPortalPdf',
    'markPortalViewed',
    'signEstimate',
    'declineEstimate',
  ),
  ...refusing('link holder', 'getPortalInvoicePdf', 'payByCard', 'decideChangeOrder', 'rateJob'),
  ...refusing('link holder', 'getPortalPhoto', 'getPortalDocument'),
};
