import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '~/components/form/Field';
import { PillGroup } from '~/components/PillGroup';
import type { ClaimFormHandle } from '~/hooks/claims/useClaimForm';
import type { Dependant } from '~/store/api';
import { isCoveredOn } from '~/utils/isCoveredOn';
import { getShortName } from '~/utils/names';

interface PatientFieldProps {
  form: ClaimFormHandle;
  dependants: Dependant[];
  /** A dependant whose coverage ended before this treatment date is not offered. */
  earliestDate: string;
}

export function PatientField({ form, dependants, earliestDate }: PatientFieldProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'patientId' });

  /** Two spouses may share a given name, and then only the full name identifies them. */
  function getLabel({ id, name }: Dependant) {
    const shortName = getShortName(name);
    const isAmbiguous = dependants.some(
      (other) => other.id !== id && getShortName(other.name) === shortName,
    );
    return isAmbiguous ? name : shortName;
  }

  const label = t('claimForm.fields.patient');
  const options = [
    { value: null, label: t('common.relation.self') },
    ...dependants
      .filter((dependant) => dependant.id === value || isCoveredOn(dependant, earliestDate))
      .map((dependant) => ({ value: dependant.id, label: getLabel(dependant) })),
  ];

  return (
    <Field ref={ref} label={label} error={fieldState.error?.message}>
      <PillGroup label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
