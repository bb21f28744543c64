export function createEntry(fields) {
  return {
    id: 'entry-1',
    amount: 1,
    reason: 'share',
    description: null,
    createdAt: '2020-03-01T09:00:00Z',
    ...fields,
  };
}
