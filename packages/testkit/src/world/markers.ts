// Values that a world holds in one kind of field alone, so that a test can tell where each one turns up.
// Amounts stay under 1,000, so that they read the same in JSON, on a page and in a PDF.
export const markers = {
  price: '731.17',
  cost: '419.23',
  hourlyCost: '86.29',
  /** The amount of a recorded payment. */
  payment: '143.31',
  /** An expense that the owner logged. */
  officeExpense: '257.37',
  salesExpense: '263.41',
  fieldExpense: '269.43',
  itemNote: 'ITEMNOTE',
  leadNote: 'LEADNOTE',
  paymentNote: 'PAYMENTNOTE',
  taskText: 'TASKTEXT',
  /** The email address of a client. */
  clientEmail: 'clientemail',
  draftChange: 'DRAFTCHANGE',
  hiddenDocument: 'HIDDENDOCUMENT',
};
