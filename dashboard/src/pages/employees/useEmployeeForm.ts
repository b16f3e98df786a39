import {type UseFormReturnType, useForm} from '@mantine/form';

import {type AdminEmployee, formatPhoneNumber, lineField, nameField} from '@earshot/protocol';

import {useMe} from '../../hooks/useMe';
import {phoneRule, ruleOf} from '../../text/formRules';

export type EmployeeValues = Record<'fullName' | 'phone' | 'jobTitle' | 'team', string>;

export function useEmployeeForm(employee?: AdminEmployee): UseFormReturnType<EmployeeValues> {
  const {company} = useMe();
  return useForm<EmployeeValues>({
    initialValues: {
      fullName: employee?.fullName ?? '',
      phone: employee ? formatPhoneNumber(employee.pendingPhoneE164 ?? employee.phoneE164) : '',
      jobTitle: employee?.jobTitle ?? '',
      team: employee?.team ?? '',
    },
    validate: {
      fullName: ruleOf(nameField),
      phone: phone => phoneRule(phone, company),
      jobTitle: ruleOf(lineField),
      team: ruleOf(lineField),
    },
  });
}
