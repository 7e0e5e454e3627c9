import { getIssueErrorCode } from '../../../models/errors';

export function listErrorCodes(schema, input) {
  return schema.safeParse(input).error?.issues.map(getIssueErrorCode) ?? [];
}

export function getFieldErrors(schema, input) {
  const issues = schema.safeParse(input).error?.issues ?? [];
  return Object.fromEntries(issues.map((issue) => [issue.path.join('.'), getIssueErrorCode(issue)]));
}
