import { expenseCategories, expenseCategoryLabels } from '@crm/domain/expenses/records';
import type { ExpenseCategory } from '@crm/domain/expenses/records';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/tokens';

export const categoryLooks: Record<ExpenseCategory, { icon: IconName; tone: Tone }> = {
  materials: { icon: 'package-variant-closed', tone: 'warning' },
  subcontractor: { icon: 'account-hard-hat-outline', tone: 'info' },
  equipment: { icon: 'tools', tone: 'purple' },
  other: { icon: 'tag-outline', tone: 'neutral' },
};

export const categoryChoices = expenseCategories.map((value) => ({
  value,
  label: expenseCategoryLabels[value],
  icon: categoryLooks[value].icon,
}));
