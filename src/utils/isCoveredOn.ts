import type { Dependant } from '~/store/api';

export function isCoveredOn({ coverageEndDate }: Dependant, date: string): boolean {
  return coverageEndDate === null || date <= coverageEndDate;
}
