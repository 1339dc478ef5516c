const thousands = new Intl.NumberFormat('en-US');

/** "12,500". */
export const figure = (count: number): string => thousands.format(count);

/** "1 job", "3 jobs". */
export const countOf = (count: number, noun: string): string =>
  `${figure(count)} ${noun}${count === 1 ? '' : 's'}`;
