import type {z} from 'zod';

const TYPE_NAMES: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a JSON object',
};

function faultOf(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${TYPE_NAMES[issue.expected] ?? issue.expected}`;
    case 'invalid_value':
      return `must be one of: ${issue.values.join(', ')}`;
    case 'too_big':
      return 'is too large';
    case 'too_small':
      return 'is too small';
    default:
      return 'is not valid';
  }
}

/** Words a fault for a person, where the field's schema has no words of its own. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  const field = issue.path?.join('.');
  if (!field) {
    return `The request ${faultOf(issue)}`;
  }
  return `The field “${field}” ${issue.input === undefined ? 'is missing' : faultOf(issue)}`;
}
