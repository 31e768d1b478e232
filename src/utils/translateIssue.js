/** Returns the message shown beside a field for a zod `issue` about `value`. */
export default function translateIssue(t, issue, value) {
  const reason = value?.invalidReason ?? issue.params?.reason;
  if (reason) return t(`validation.${reason}`);
  if (value == null || (typeof value === 'string' && value.trim() === '')) return t('validation.required');
  if (issue.format === 'email') return t('validation.invalid_email');
  if (issue.expected === 'int') return t('validation.not_integer');

  const valueType = ['string', 'array'].includes(issue.origin) ? issue.origin : 'number';
  if (issue.code === 'too_big') return t(`validation.too_big.${valueType}`, { limit: issue.maximum });
  if (issue.code === 'too_small') {
    return t(`validation.too_small.${issue.inclusive ? valueType : 'exclusive'}`, { limit: issue.minimum });
  }
  return t('validation.invalid');
}
